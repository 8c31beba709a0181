import type { PetDocument } from '@pet-care/core';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '@/components/ui/button';
import { engine } from '@/state/current-engine';
import { space } from '@/theme';

/** Holds whatever takes the place of a document that can't be shown. */
export function InsteadOfDocument({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView contentContainerStyle={{ paddingHorizontal: space.lg, paddingVertical: space.sm }}>
      {children}
    </ScrollView>
  );
}

export function OpenCopyButton({ document }: { document: PetDocument }): ReactNode {
  return <Button label="Open a copy" look="soft" compact onPress={() => engine.files.share(document)} />;
}
