import type { ReactNode } from 'react';
import { MissingScreen } from '@/components/ui/empty-state';

export default function NotFoundRoute(): ReactNode {
  return <MissingScreen subject="page" />;
}
