// Reading the engine's state from components.
import { may, type Permission, type Records } from '@pet-care/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { engine } from '@/state/current-engine';
import type { DeviceState } from '@/state/device';
import type { SignInConfig } from '@/state/online-calls';

export function useDevice<Part>(select: (state: DeviceState) => Part): Part {
  return useStore(engine.store, useShallow(select));
}

export interface View {
  records: Records;
  now: number;
  userId: string;
}

export const useView = (): View => useDevice(({ records, now, user }) => ({ records, now, userId: user?.id ?? '' }));

/** For event handlers, which need this very moment and not the last render's. */
export function currentView(): View {
  const { records, user } = engine.store.getState();
  return { records, now: Date.now(), userId: user?.id ?? '' };
}

export const useMay = (householdId: string | undefined, permission: Permission): boolean =>
  useDevice(({ records, user }) => !!householdId && !!user && may(records, householdId, user.id, permission));

export const useSignInConfig = (): UseQueryResult<SignInConfig> =>
  useQuery({ queryKey: ['sign-in'], queryFn: () => engine.online.signInConfig(), staleTime: Infinity });
