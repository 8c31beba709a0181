import { DISCLAIMER, listInWords, type Preferences } from '@pet-care/core';
import type { ReactNode } from 'react';
import { currentView, useDevice } from '@/components/shell/use-device';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card, ListCard } from '@/components/ui/card';
import { Choice } from '@/components/ui/chips';
import { Field } from '@/components/ui/field';
import { Column } from '@/components/ui/layout';
import { ask } from '@/components/ui/question';
import { Screen } from '@/components/ui/screen';
import { Caption } from '@/components/ui/text';
import { showFailure, showToast } from '@/components/ui/toast-store';
import { forgetExportedPdf } from '@/lib/print';
import { engine } from '@/state/current-engine';
import { AccountRow } from './account-row';
import { signOut } from './sign-out';

const UNITS = [
  ['kg', 'Kilograms'],
  ['lb', 'Pounds'],
] as const;

const chooseUnit = (weightUnit: Preferences['weightUnit']): void =>
  void engine.prefer(() => ({ weightUnit })).catch(showFailure);

async function deleteAccount(): Promise<void> {
  const { records, userId } = currentView();
  const households = Object.values(records.households);
  const owned = households.filter(({ ownerId }) => ownerId === userId).map(({ name }) => `“${name}”`);
  const message = [
    owned.length > 0 && `This deletes ${listInWords(owned)} for everyone, with every pet, reminder, record and file.`,
    owned.length < households.length && "What you recorded in other people's households stays, without your name.",
    "Your name and e-mail address are erased. This can't be undone.",
  ]
    .filter(Boolean)
    .join(' ');
  if (!(await ask({ title: 'Delete your account?', message, confirm: 'Delete for good', isDestructive: true }))) return;
  await engine.deleteAccount();
  forgetExportedPdf();
  showToast({ message: 'Your account was deleted' });
}

export function Account(): ReactNode {
  const weightUnit = useDevice(({ preferences }) => preferences.weightUnit);
  return (
    <Screen title="Account">
      <ListCard>
        <AccountRow />
      </ListCard>
      <Card>
        <Field label="Weight unit" hint="The unit that weights are shown in on this device.">
          <Choice label="Weight unit" options={UNITS} value={weightUnit} onChange={chooseUnit} />
        </Field>
      </Card>
      <Banner tone="sky" icon="info" message={DISCLAIMER} />
      <Column gap="sm">
        <Button label="Sign out" icon="logOut" look="plain" onPress={signOut} />
        <Caption>Clears the records, files and reminders from this device. They stay in your account.</Caption>
      </Column>
      <Button label="Delete account and data" icon="trash" look="danger" onPress={deleteAccount} />
    </Screen>
  );
}
