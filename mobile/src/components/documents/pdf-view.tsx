import type { PetDocument } from '@pet-care/core';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FileNotHere } from '@/components/media/file-states';
import { UNTIL_REACHED } from '@/components/media/use-files';
import { Banner } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import { Unreachable } from '@/state/backend';
import { engine } from '@/state/current-engine';
import { space } from '@/theme';
import { InsteadOfDocument, OpenCopyButton } from './document-parts';
import type { PdfTrouble } from './pdf-pages';

const TROUBLES = {
  locked: { icon: 'lock', title: 'This PDF needs a password', message: 'Open a copy in another app to enter it.' },
  damaged: {
    icon: 'fileText',
    title: "This PDF can't be read",
    message: 'It may be damaged. Another app may open it.',
  },
} as const;

export function PdfView({ document, zoom }: { document: PetDocument; zoom: number }): ReactNode {
  const [trouble, setTrouble] = useState<PdfTrouble>();
  // On the web this is a download of its own. A query can try it again, where React.lazy would remember the failure.
  const viewer = useQuery({
    ...UNTIL_REACHED,
    queryKey: ['pdf viewer'],
    queryFn: () => import('./pdf-pages').catch(() => Promise.reject(new Unreachable())),
  });
  const PdfPages = viewer.data?.default;
  const openCopy = <OpenCopyButton document={document} />;

  if (!PdfPages) {
    return (
      <InsteadOfDocument>
        <FileNotHere file={viewer} />
      </InsteadOfDocument>
    );
  }
  if (trouble && trouble !== 'partial') {
    return (
      <InsteadOfDocument>
        <EmptyState {...TROUBLES[trouble]}>{openCopy}</EmptyState>
      </InsteadOfDocument>
    );
  }
  return (
    <>
      {trouble && (
        <View style={{ paddingHorizontal: space.lg, paddingBottom: space.sm }}>
          <Banner tone="attention" icon="info" message="Parts of this PDF can't be shown here." trailing={openCopy} />
        </View>
      )}
      <View style={{ flex: 1 }}>
        <PdfPages
          title={document.title}
          zoom={zoom}
          load={() => engine.files.base64(document.storageKey)}
          onTrouble={async (found) => setTrouble(found)}
          dom={{ style: { flex: 1 } }}
        />
      </View>
    </>
  );
}
