// Reads QR codes with the camera. Only the scanning sheet loads it.
import { Camera, CameraView } from 'expo-camera';
import type { ReactNode } from 'react';

/** Asks the first time, and afterwards gives the answer that the system remembers. */
export const mayUseCamera = async (): Promise<boolean> => (await Camera.requestCameraPermissionsAsync()).granted;

/** `onRead` is called again and again while a code is in view. */
export function QrCamera({ onRead }: { onRead(text: string): void }): ReactNode {
  return (
    <CameraView
      style={{ flex: 1 }}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onRead(data)}
    />
  );
}
