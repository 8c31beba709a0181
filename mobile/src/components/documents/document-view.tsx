// A document's picture or pages, or the reason why they can't be shown.
import { isImage, type PetDocument } from '@pet-care/core';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, View, type LayoutRectangle } from 'react-native';
import { FileNotHere, UnreadablePicture } from '@/components/media/file-states';
import { Picture } from '@/components/media/picture';
import { useFileAddress } from '@/components/media/use-files';
import { InsteadOfDocument, OpenCopyButton } from './document-parts';
import { PdfView } from './pdf-view';

/** Gives its child `zoom` times the room that there is, to scroll both ways, starting from its middle. */
function Zoomed({ zoom, children }: { zoom: number; children: ReactNode }): ReactNode {
  const [room, setRoom] = useState<LayoutRectangle>();
  const down = useRef<ScrollView>(null);
  const across = useRef<ScrollView>(null);
  function centre({ width, height }: LayoutRectangle): void {
    down.current?.scrollTo({ y: (height - height / zoom) / 2, animated: false });
    across.current?.scrollTo({ x: (width - width / zoom) / 2, animated: false });
  }
  return (
    <ScrollView ref={down} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)} style={{ flex: 1 }}>
      <ScrollView ref={across} tabIndex={0} horizontal>
        {room && (
          <View
            onLayout={({ nativeEvent }) => centre(nativeEvent.layout)}
            style={{ width: room.width * zoom, height: room.height * zoom }}
          >
            {children}
          </View>
        )}
      </ScrollView>
    </ScrollView>
  );
}

export function DocumentView({ document, zoom }: { document: PetDocument; zoom: number }): ReactNode {
  const file = useFileAddress(document.storageKey);
  const [isUnreadable, setUnreadable] = useState(false);
  if (!file.data) {
    return (
      <InsteadOfDocument>
        <FileNotHere file={file} />
      </InsteadOfDocument>
    );
  }
  if (!isImage(document.mimeType)) return <PdfView document={document} zoom={zoom} />;
  if (isUnreadable) {
    return (
      <InsteadOfDocument>
        <UnreadablePicture>
          <OpenCopyButton document={document} />
        </UnreadablePicture>
      </InsteadOfDocument>
    );
  }
  return (
    <Zoomed zoom={zoom}>
      <Picture address={file.data} label={document.title} fit="contain" onError={() => setUnreadable(true)} />
    </Zoomed>
  );
}
