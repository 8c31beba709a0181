import { DISCLAIMER, joinInput, newHouseholdInput } from '@pet-care/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useDevice } from '@/components/shell/use-device';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Choice } from '@/components/ui/chips';
import { FormText } from '@/components/ui/form-fields';
import { Badge } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { SmallForm } from '@/components/ui/small-form';
import { Text } from '@/components/ui/text';
import { engine } from '@/state/current-engine';
import { space } from '@/theme';
import { join } from './join';
import { ScanButton } from './scan-button';

const WAYS = [
  ['create', 'Start a household'],
  ['join', 'I have an invite code'],
] as const;

async function create({ name }: { name: string }): Promise<void> {
  const id = engine.newId();
  await engine.submit({ name: 'createHousehold', id, body: { id, name, timeZone: engine.timeZone() } });
  router.replace(`/pet/new?householdId=${id}`);
}

export function Onboarding(): ReactNode {
  const asked = useLocalSearchParams<{ way?: string }>().way;
  const [way, setWay] = useState<(typeof WAYS)[number][0]>(asked === 'join' ? 'join' : 'create');
  const { name, isNew } = useDevice(({ user, records }) => ({
    name: user?.displayName,
    isNew: Object.keys(records.households).length === 0,
  }));
  return (
    <Screen title={isNew ? undefined : 'Another household'}>
      {isNew && (
        <Column style={{ paddingTop: space.xl }}>
          <Badge name="house" size={64} />
          <Text look="title">Welcome, {name}</Text>
          <Text colour="muted">A household holds your pets and the people who care for them.</Text>
        </Column>
      )}
      <Choice label="Start or join" options={WAYS} value={way} onChange={setWay} />
      <Card>
        {way === 'create' ? (
          <SmallForm
            key="create"
            schema={newHouseholdInput.pick({ name: true })}
            initial={{ name: '' }}
            button="Create household"
            save={create}
          >
            <FormText name="name" label="Household name" placeholder="Home" autoCapitalize="words" />
          </SmallForm>
        ) : (
          <SmallForm key="join" schema={joinInput} initial={{ inviteCode: '' }} button="Join household" save={join}>
            <FormText
              name="inviteCode"
              label="Invite code"
              hint="Six letters and digits, from the household's owner."
              autoCapitalize="characters"
              autoCorrect={false}
            />
          </SmallForm>
        )}
        {way === 'join' && <ScanButton />}
      </Card>
      <Banner tone="sky" icon="info" message={DISCLAIMER} />
      {isNew && <Button label="Account" look="link" onPress={() => router.navigate('/account')} />}
    </Screen>
  );
}
