// The system's date and time picker. Values are "YYYY-MM-DD" and "HH:mm", with no zone.
import DateTimePicker from '@react-native-community/datetimepicker';
import { formatDate, toIso } from '@pet-care/core';
import { useState, type ReactNode } from 'react';
import { Platform, Pressable } from 'react-native';
import { pressedLook } from '@/theme';
import { IconButton } from './button';
import { useInputBox } from './field';
import { Row } from './layout';
import { Text } from './text';

export interface PickerProps {
  mode: 'date' | 'time';
  label: string;
  value: string;
  onChange(value: string): void;
  hasError?: boolean;
  /** May be left empty. */
  optional?: boolean;
}

export function Picker({ mode, label, value, onChange, hasError, optional }: PickerProps): ReactNode {
  const box = useInputBox(!!hasError);
  const [openedAt, setOpenedAt] = useState<Date>();
  // The picker works in UTC, so the phone's own zone and clock changes can't shift a value.
  const shown = value ? new Date(mode === 'date' ? `${value}T12:00Z` : `2000-01-01T${value}Z`) : openedAt;
  const pick = (picked: Date): void =>
    onChange(mode === 'date' ? toIso(+picked).slice(0, 10) : toIso(+picked).slice(11, 16));

  function toggle(): void {
    const now = new Date();
    // iOS shows the picker in place, and reports nothing until its value moves.
    if (!value && !openedAt && Platform.OS === 'ios') pick(now);
    setOpenedAt(openedAt ? undefined : now);
  }

  return (
    <>
      <Row>
        <Pressable
          role="button"
          aria-label={label}
          aria-valuetext={value}
          onPress={toggle}
          style={({ pressed }) => [box, { flex: 1, justifyContent: 'center' }, pressed && pressedLook]}
        >
          <Text colour={value ? 'ink' : 'muted'}>
            {!value ? 'Not set' : mode === 'date' ? formatDate(value, 'ddd D MMM YYYY') : value}
          </Text>
        </Pressable>
        {optional && !!value && <IconButton icon="x" label={`Clear ${label}`} onPress={() => onChange('')} />}
      </Row>
      {openedAt && shown && (
        <DateTimePicker
          mode={mode}
          value={shown}
          timeZoneName="UTC"
          display={Platform.OS === 'ios' ? 'spinner' : 'default'}
          onDismiss={() => setOpenedAt(undefined)}
          onValueChange={(_event, picked) => {
            if (Platform.OS === 'android') setOpenedAt(undefined);
            pick(picked);
          }}
        />
      )}
    </>
  );
}
