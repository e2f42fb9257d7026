import { createStore, type StoreApi } from 'zustand/vanilla';
import type { MinuteRange } from '@/domain/minute-range';
import type { BlockParts } from '@/domain/overnight';
import type { PremiumFeature } from '@/domain/premium';

export type BlockEditorRequest =
  { kind: 'newBlock'; date: string; range: MinuteRange } | { kind: 'editBlock'; parts: BlockParts };

export type SheetRequest =
  | BlockEditorRequest
  | { kind: 'copyBlock'; parts: BlockParts }
  | { kind: 'applyTemplate' | 'saveTemplate' | 'copyDay'; date: string };

export type PaywallRequest = {
  /** The feature that the paywall leads with, or null when the user opened it from Settings. */
  feature: PremiumFeature | null;
  /** Continues what the user asked for, after a purchase or a restore. */
  onUnlock?: () => void;
};

/** The sheets that several features open. The paywall is separate because it can open over another sheet. */
export type SheetState = {
  sheet: SheetRequest | null;
  paywall: PaywallRequest | null;
  openSheet(sheet: SheetRequest): void;
  closeSheet(): void;
  openPaywall(paywall: PaywallRequest): void;
  closePaywall(): void;
};

export type SheetStore = StoreApi<SheetState>;

export function createSheetStore(): SheetStore {
  return createStore<SheetState>((set) => ({
    sheet: null,
    paywall: null,
    openSheet: (sheet) => set({ sheet }),
    closeSheet: () => set({ sheet: null }),
    openPaywall: (paywall) => set({ paywall }),
    closePaywall: () => set({ paywall: null }),
  }));
}
