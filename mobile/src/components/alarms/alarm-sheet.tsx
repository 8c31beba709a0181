// One pet's or one task's alarms on this device. Each change is saved at once.
import { SOUNDS, alarmSettingOf, capitalise, type AlarmSetting, type AlarmSubject, type Sound } from '@pet-care/core';
import type { ReactNode } from 'react';
import { useDevice } from '@/components/shell/use-device';
import { Choice } from '@/components/ui/chips';
import { Field } from '@/components/ui/field';
import { openSheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { showFailure } from '@/components/ui/toast-store';
import { engine } from '@/state/current-engine';

export const soundName = (sound: Sound): string => (sound === 'default' ? 'Standard' : capitalise(sound));

export const useAlarmSetting = (subject: AlarmSubject): AlarmSetting =>
  useDevice(({ preferences }) => alarmSettingOf(preferences.alarms, subject));

function AlarmFields({ subject }: { subject: AlarmSubject }): ReactNode {
  const { muted, nag, sound } = useAlarmSetting(subject);
  const isTask = !!subject.petId;
  const choose = (change: Partial<AlarmSetting>): void => void engine.alarms.choose(subject, change).catch(showFailure);
  return (
    <>
      <SwitchRow
        label="Mute"
        hint={`${isTask ? 'It still shows' : 'The tasks still show'} on Today, and other devices still ring.`}
        value={muted}
        onChange={(value) => choose({ muted: value })}
      />
      <SwitchRow
        label="Repeat until confirmed"
        hint={
          isTask ? 'When off, it rings once.' : 'When off, each task rings once. When on, each does as it was set up.'
        }
        value={nag}
        onChange={(value) => choose({ nag: value })}
      />
      <Field label="Sound">
        <Choice
          label="Sound"
          options={SOUNDS.map((option) => [option, soundName(option)] as const)}
          value={sound}
          onChange={(value) => {
            choose({ sound: value });
            engine.alarms.play(value).catch(showFailure);
          }}
        />
      </Field>
    </>
  );
}

export const openAlarmSheet = (title: string, subject: AlarmSubject): void =>
  openSheet({ title, content: <AlarmFields subject={subject} /> });
