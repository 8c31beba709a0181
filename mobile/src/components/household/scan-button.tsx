import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';

const scan = async (): Promise<void> => (await import('./scan-sheet')).scanInvite();

export function ScanButton(): ReactNode {
  return <Button label="Scan a QR code" icon="scanLine" look="plain" onPress={scan} />;
}
