// The buttons that open the system's pickers, with whatever went wrong beneath them.
import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { useCovered } from '@/components/subscription/use-covered';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { failureMessage } from '@/components/ui/toast-store';
import { AccessDenied, pickFile, pickPhotos, type PhotoSource, type Picked } from '@/lib/pick';

type Source = PhotoSource | 'file';

const SOURCES = {
  file: { label: 'File', spokenAs: 'Choose a file', icon: 'paperclip' },
  camera: { label: 'Camera', spokenAs: 'Take a photo with the camera', icon: 'camera' },
  gallery: { label: 'Gallery', spokenAs: 'Choose from the gallery', icon: 'image' },
} as const;

const WHEN_DENIED = {
  camera: { title: 'Camera access is off', other: 'gallery' },
  gallery: { title: 'Photo access is off', other: 'camera' },
} as const;

interface Props {
  householdId: string;
  sources: readonly Source[];
  /** How many photos the gallery may give. */
  most: number;
  onPicked(picked: Picked[]): Promise<void>;
}

export function SourceButtons({ householdId, sources, most, onPicked }: Props): ReactNode {
  const isCovered = useCovered(householdId);
  const [failure, setFailure] = useState<{ source: Source; error: unknown }>();

  async function pickFrom(source: Source): Promise<void> {
    setFailure(undefined);
    if (!isCovered()) return;
    try {
      const picked = await (source === 'file' ? pickFile() : pickPhotos(source, most));
      if (picked.length > 0) await onPicked(picked);
    } catch (error) {
      setFailure({ source, error });
    }
  }

  const denied = failure?.error instanceof AccessDenied && WHEN_DENIED[failure.source as PhotoSource];
  return (
    <Column gap="sm">
      <Row wrap>
        {sources.map((source) => (
          <Button key={source} {...SOURCES[source]} look="soft" compact grow onPress={() => pickFrom(source)} />
        ))}
      </Row>
      {denied && (
        <Banner
          tone="attention"
          icon="lock"
          title={denied.title}
          message={`Allow it in Settings, or use the ${denied.other}.`}
        >
          <Button label={`Use the ${denied.other}`} look="plain" compact onPress={() => pickFrom(denied.other)} />
          <Button label="Open Settings" look="plain" compact onPress={() => Linking.openSettings()} />
        </Banner>
      )}
      {failure && !denied && (
        <Banner tone="danger" icon="triangleAlert" title="Not added" message={failureMessage(failure.error)} />
      )}
    </Column>
  );
}
