// A document's picture or pages, or the reason why they can't be shown.
import { isImage, type PetDocument } from '@pet-care/core';
import { Suspense, lazy, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { FileNotHere, UnreadablePicture } from '@/components/media/file-states';
import { Picture } from '@/components/media/picture';
import { useFileAddress } from '@/components/media/use-files';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState, Skeleton } from '@/components/ui/empty-state';
import { engine } from '@/state/current-engine';
import { space } from '@/theme';
import type { PdfTrouble } from './pdf-pages';

const PdfPages = lazy(() => import('./pdf-pages'));

const PDF_TROUBLES = {
  locked: { icon: 'lock', title: 'This PDF needs a password', message: 'Open a copy in another app to enter it.' },
  damaged: {
    icon: 'fileText',
    title: "This PDF can't be read",
    message: 'It may be damaged. Another app may open it.',
  },
} as const;

const Padded = ({ children }: { children: ReactNode }): ReactNode => (
  <ScrollView contentContainerStyle={styles.padded}>{children}</ScrollView>
);

/** Gives its child `zoom` times the room that there is, to scroll both ways. */
function Zoomed({ zoom, children }: { zoom: number; children: ReactNode }): ReactNode {
  const [room, setRoom] = useState<LayoutRectangle>();
  return (
    <ScrollView tabIndex={0} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)} style={styles.fill}>
      <ScrollView tabIndex={0} horizontal>
        {room && <View style={{ width: room.width * zoom, height: room.height * zoom }}>{children}</View>}
      </ScrollView>
    </ScrollView>
  );
}

export function DocumentView({ document, zoom }: { document: PetDocument; zoom: number }): ReactNode {
  const { title, storageKey, mimeType } = document;
  const file = useFileAddress(storageKey);
  const [trouble, setTrouble] = useState<PdfTrouble>();
  const openCopy = <Button label="Open a copy" look="soft" compact onPress={() => engine.files.share(document)} />;

  if (!file.data) {
    return (
      <Padded>
        <FileNotHere file={file} />
      </Padded>
    );
  }
  if (trouble && trouble !== 'partial') {
    return (
      <Padded>
        {isImage(mimeType) ? (
          <UnreadablePicture>{openCopy}</UnreadablePicture>
        ) : (
          <EmptyState {...PDF_TROUBLES[trouble]}>{openCopy}</EmptyState>
        )}
      </Padded>
    );
  }
  if (isImage(mimeType)) {
    return (
      <Zoomed zoom={zoom}>
        <Picture address={file.data} label={title} fit="contain" onError={() => setTrouble('damaged')} />
      </Zoomed>
    );
  }
  const loading = (
    <Padded>
      <Skeleton heights={[320]} />
    </Padded>
  );
  return (
    <>
      {trouble && (
        <View style={styles.padded}>
          <Banner tone="attention" icon="info" message="Parts of this PDF can't be shown here." trailing={openCopy} />
        </View>
      )}
      <View style={styles.fill}>
        <Suspense fallback={loading}>
          <PdfPages
            title={title}
            zoom={zoom}
            load={() => engine.files.base64(storageKey)}
            onTrouble={async (found) => setTrouble(found)}
            dom={{ style: styles.fill }}
          />
        </Suspense>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  padded: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
