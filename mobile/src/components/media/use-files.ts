// Reading the device's files from components.
import type { Pet } from '@pet-care/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useDevice } from '@/components/shell/use-device';
import { Unreachable } from '@/state/backend';
import { engine } from '@/state/current-engine';

export const useIsOnDevice = (key: string): boolean => useStore(engine.files.store, () => engine.files.has(key));

/** For a query whose answer may well be on the device, and otherwise comes once the connection is back. */
export const UNTIL_REACHED = {
  networkMode: 'always',
  retry: (_count: number, error: Error) => error instanceof Unreachable,
  retryDelay: 3000,
  staleTime: Infinity,
} as const;

/** The device's files are the only cache, so that an address never outlives its file. */
export const useFileAddress = (key: string): UseQueryResult<string> =>
  useQuery({ ...UNTIL_REACHED, queryKey: ['file', key], queryFn: () => engine.files.address(key), gcTime: 0 });

/** While the pet is open, keeps a copy of all its files for reading offline. */
export function useCachePetFiles({ id, photoKey }: Pet): void {
  const isOffline = useDevice(({ connection }) => connection === 'offline');
  const [documents, symptoms] = useDevice(({ synced }) => [synced.documents, synced.symptoms]);
  useEffect(() => {
    const leaving = new AbortController();
    if (!isOffline) void engine.files.cachePet(id, leaving.signal);
    return () => leaving.abort();
  }, [id, isOffline, photoKey, documents, symptoms]);
}
