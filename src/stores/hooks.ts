import { useStore } from 'zustand';
import { NO_BLOCKS, type Block } from '@/domain/block';
import type { Category } from '@/domain/category';
import type { Settings } from '@/domain/settings';
import { useStores } from './stores-context';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useStores().settingsStore, (state) => state.settings[key]);
}

export function useToday(): string {
  return useStore(useStores().clockStore, (state) => state.today);
}

export function useDayStartHour(): number {
  return useStore(useStores().clockStore, (state) => state.dayStartHour);
}

/** In the user's order, including the archived categories. */
export function useCategories(): readonly Category[] {
  return useStore(useStores().categoryStore, (state) => state.categories);
}

/** `date` must be within the day store's `loadedRange`. */
export function useLoadedBlocks(date: string): readonly Block[] {
  return useStore(useStores().dayStore, (state) => state.blocksByDate[date] ?? NO_BLOCKS);
}
