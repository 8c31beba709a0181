import type { ReactNode } from 'react';
import type { PictureProps } from './picture';

export function Picture({ address, label = '', fit, onError }: PictureProps): ReactNode {
  return (
    <img
      src={address}
      alt={label}
      decoding="async"
      onError={onError}
      style={{ width: '100%', height: '100%', objectFit: fit }}
    />
  );
}
