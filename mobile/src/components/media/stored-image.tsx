import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { usePalette } from '@/components/ui/palette';
import { corner } from '@/theme';
import { Picture } from './picture';
import { useFileAddress } from './use-files';

interface Props {
  mediaKey: string;
  size: number;
  isRound?: boolean;
  /** Without one, screen readers pass over the picture. */
  label?: string;
  /** Shown while the picture can't be. */
  fallback?: ReactNode;
}

/** A square cut of a stored picture. */
export function StoredImage({ mediaKey, size, isRound, label, fallback }: Props): ReactNode {
  const { mutedWash } = usePalette();
  const { data: address, failureReason } = useFileAddress(mediaKey);
  const [unreadable, setUnreadable] = useState<string>();
  const canShow = address && address !== unreadable;
  if (!canShow && fallback) return fallback;
  const borderRadius = isRound ? corner.pill : Math.min(corner.field, size / 4);
  return (
    <View style={[styles.frame, { width: size, height: size, borderRadius, backgroundColor: mutedWash }]}>
      {canShow ? (
        <Picture address={address} label={label} fit="cover" onError={() => setUnreadable(address)} />
      ) : (
        <Icon name={failureReason ? 'cloudOff' : 'image'} colour="muted" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
