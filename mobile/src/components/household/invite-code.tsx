// A live invite: its code, its QR code and the ways to pass it on.
import { describeMoment, inviteLink, type Household, type Invite } from '@pet-care/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QrCode from 'react-native-qrcode-svg';
import { useView } from '@/components/shell/use-device';
import { Button, IconButton } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast-store';
import { copyText } from '@/lib/clipboard';
import { serverAddress } from '@/lib/server-address';
import { sharing } from '@/lib/share-text';
import { engine } from '@/state/current-engine';
import { PALETTES, corner } from '@/theme';

const QR_SIZE = 196;

export function InviteCode({ household, invite }: { household: Household; invite: Invite }): ReactNode {
  const { now } = useView();
  const { inviteCode, inviteExpiresAt, role } = invite;
  const link = inviteLink(serverAddress, inviteCode);

  async function share(): Promise<void> {
    await sharing.send(`Join ${household.name} on Pet Care Reminder with the code ${inviteCode}, or open ${link}`);
    if (sharing.done) showToast({ message: sharing.done });
  }

  return (
    <>
      <Column gap="xs" style={styles.centre}>
        <View accessible role="img" aria-label="QR code of the invite" style={styles.picture}>
          {/* Dark on light in both themes, which is what scanners expect. */}
          <QrCode value={link} size={QR_SIZE} quietZone={24} color={PALETTES.light.ink} />
        </View>
        <Row wrap gap="none" style={styles.code}>
          <Text look="display" selectable testID="invite-code" style={styles.letters}>
            {inviteCode}
          </Text>
          <IconButton
            icon="copy"
            label="Copy the code"
            colour="sky"
            onPress={() => copyText(inviteCode).then(() => showToast({ message: 'Code copied' }))}
          />
        </Row>
        <Caption style={styles.caption}>
          {`Joins as a ${role}. Expires ${describeMoment(inviteExpiresAt, engine.timeZone(), now)}.`}
        </Caption>
      </Column>
      <Button label={sharing.label} icon="share" onPress={share} />
    </>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center' },
  picture: { width: QR_SIZE, height: QR_SIZE, borderRadius: corner.field, overflow: 'hidden' },
  code: { justifyContent: 'center', maxWidth: '100%' },
  letters: { letterSpacing: 6, flexShrink: 1 },
  caption: { textAlign: 'center' },
});
