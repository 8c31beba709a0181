import { useState, type ReactNode } from 'react';
import { Pressable, View, useWindowDimensions } from 'react-native';
import { Row } from '@/components/ui/layout';
import { openSheet } from '@/components/ui/sheet';
import { pressedLook } from '@/theme';
import { FileNotHere, UnreadablePicture } from './file-states';
import { Picture } from './picture';
import { StoredImage } from './stored-image';
import { useFileAddress } from './use-files';

function LargePhoto({ mediaKey, label }: { mediaKey: string; label: string }): ReactNode {
  const { height } = useWindowDimensions();
  const file = useFileAddress(mediaKey);
  const [isUnreadable, setUnreadable] = useState(false);
  if (!file.data) return <FileNotHere file={file} />;
  if (isUnreadable) return <UnreadablePicture />;
  return (
    <View style={{ height: height * 0.65 }}>
      <Picture address={file.data} label={label} fit="contain" onError={() => setUnreadable(true)} />
    </View>
  );
}

/** Thumbnails that each open large. `label` says what they show. */
export function PhotoStrip({ mediaKeys, label }: { mediaKeys: readonly string[]; label: string }): ReactNode {
  if (mediaKeys.length === 0) return null;
  return (
    <Row wrap>
      {mediaKeys.map((mediaKey, index) => {
        const title = `${label}, photo ${index + 1}`;
        return (
          <Pressable
            key={`${index} ${mediaKey}`}
            role="button"
            aria-label={title}
            onPress={() => openSheet({ title, content: <LargePhoto mediaKey={mediaKey} label={title} /> })}
            style={({ pressed }) => pressed && pressedLook}
          >
            <StoredImage mediaKey={mediaKey} size={56} />
          </Pressable>
        );
      })}
    </Row>
  );
}
