import { lazy } from 'react';

/** Fetched when first shown, so that Today doesn't wait for it. */
export const QrCode = lazy(() => import('react-native-qrcode-svg'));
