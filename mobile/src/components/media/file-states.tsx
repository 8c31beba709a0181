import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState, Skeleton } from '@/components/ui/empty-state';
import { failureMessage } from '@/components/ui/toast-store';

/** Stands in for a file that is being fetched, or couldn't be. */
export function FileNotHere({ file }: { file: UseQueryResult }): ReactNode {
  if (!file.failureReason) return <Skeleton heights={[320]} />;
  if (!file.isError) {
    return (
      <EmptyState icon="cloudOff" title="Not on this device yet" message="It opens when the connection is back." />
    );
  }
  return (
    <EmptyState icon="triangleAlert" title="This file couldn't be fetched" message={failureMessage(file.error)}>
      <Button label="Try again" look="soft" icon="refreshCw" onPress={() => file.refetch()} />
    </EmptyState>
  );
}

export function UnreadablePicture({ children }: { children?: ReactNode }): ReactNode {
  return (
    <EmptyState
      icon="image"
      title="This picture can't be shown here"
      message="It may be damaged, or a HEIC, which most browsers and older phones can't show."
    >
      {children}
    </EmptyState>
  );
}
