import { codeInInviteLink } from '@pet-care/core';
import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { Linking, View } from 'react-native';
import { ask } from '@/components/ui/question';
import { closeSheet, openSheet } from '@/components/ui/sheet';
import { Caption, ErrorText } from '@/components/ui/text';
import { QrCamera, mayUseCamera } from '@/lib/scan';
import { corner } from '@/theme';

function Scanner(): ReactNode {
  const hasRead = useRef(false);
  const [problem, setProblem] = useState<string>();

  function read(text: string): void {
    const code = codeInInviteLink(text);
    if (!code) return setProblem("That QR code isn't an invite to a household.");
    if (hasRead.current) return;
    hasRead.current = true;
    closeSheet();
    router.navigate(`/join?code=${code}`);
  }

  return (
    <>
      <View style={{ height: 300, borderRadius: corner.card, overflow: 'hidden' }}>
        <QrCamera onRead={read} />
      </View>
      <ErrorText>{problem}</ErrorText>
      <Caption>The owner finds the code under Settings, in the household.</Caption>
    </>
  );
}

export async function scanInvite(): Promise<void> {
  if (await mayUseCamera()) return openSheet({ title: 'Scan the QR code', content: <Scanner /> });
  const question = {
    title: 'The camera is off for this app',
    message: "Allow it in the phone's settings, or type the six characters of the code.",
    confirm: 'Open settings',
    cancel: 'Type the code',
  };
  if (await ask(question)) await Linking.openSettings();
}
