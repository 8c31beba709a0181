import type * as Phone from './scan-button';

/** expo-camera would fetch its decoder from another site. A phone's own camera opens the same link. */
export const ScanButton: typeof Phone.ScanButton = () => null;
