import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would load the camera at every start
const scan = (): Promise<void> => (require('./scan-sheet') as typeof import('./scan-sheet')).scanInvite();

export function ScanButton(): ReactNode {
  return <Button label="Scan a QR code" icon="scanLine" look="plain" onPress={scan} />;
}
