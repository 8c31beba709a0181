import { Image } from 'expo-image';
import type { ReactNode } from 'react';

export interface PictureProps {
  address: string;
  /** Without one, screen readers pass over the picture. */
  label?: string;
  fit: 'cover' | 'contain';
  onError(): void;
}

/** Fills its parent. It makes no copy on disk, which would outlast signing out. */
export function Picture({ address, label, fit, onError }: PictureProps): ReactNode {
  return (
    <Image
      source={{ uri: address }}
      accessible={!!label}
      accessibilityLabel={label}
      contentFit={fit}
      cachePolicy="memory"
      onError={onError}
      style={{ width: '100%', height: '100%' }}
    />
  );
}
