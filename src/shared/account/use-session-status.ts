import { useStore } from 'zustand';
import type { SessionStatus } from '@/stores/session-store';
import { useStores } from '@/stores/stores-context';

export function useSessionStatus(): SessionStatus {
  return useStore(useStores().sessionStore, (state) => state.status);
}
