import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { later } from '@/components/shell/later';
import { useDevice } from '@/components/shell/use-device';
import { MissingScreen } from '@/components/ui/empty-state';

const DocumentScreen = later('DocumentScreen');

export default function DocumentRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const document = useDevice(({ records }) => records.documents[id]);
  return document ? <DocumentScreen document={document} /> : <MissingScreen subject="document" />;
}
