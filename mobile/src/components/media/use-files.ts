// Reading the device's files from components.
import type { Pet } from '@pet-care/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useDevice } from '@/components/shell/use-device';
import { engine } from '@/state/current-engine';

export const useIsOnDevice = (key: string): boolean => useStore(engine.files.store, () => engine.files.has(key));

const useIsOffline = (): boolean => useDevice(({ connection }) => connection === 'offline');

/** Fetches the file if need be, and tries again when the connection is back. */
export function useFileAddress(key: string): UseQueryResult<string> {
  const query = useQuery({
    queryKey: ['file', key],
    queryFn: () => engine.files.address(key),
    // The file may well be on the device, which is also its only cache.
    networkMode: 'always',
    retry: false,
    staleTime: Infinity,
    gcTime: 0,
  });
  const { refetch } = query;
  const [isOffline, isOnDevice] = [useIsOffline(), useIsOnDevice(key)];
  const isMissing = query.data === undefined;
  useEffect(() => {
    if (isMissing && (isOnDevice || !isOffline)) void refetch({ cancelRefetch: false });
  }, [isMissing, isOffline, isOnDevice, refetch]);
  return query;
}

/** While the pet is open, keeps a copy of all its files for reading offline. */
export function useCachePetFiles({ id, photoKey }: Pet): void {
  const isOffline = useIsOffline();
  const [documents, symptoms] = useDevice(({ synced }) => [synced.documents, synced.symptoms]);
  useEffect(() => {
    const leaving = new AbortController();
    if (!isOffline) void engine.files.cachePet(id, leaving.signal);
    return () => leaving.abort();
  }, [id, isOffline, photoKey, documents, symptoms]);
}
