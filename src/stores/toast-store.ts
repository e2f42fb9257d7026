import { createStore, type StoreApi } from 'zustand/vanilla';

/** Reverts one action. Rejects with a `RuleError` when a later change conflicts with the reverted data. */
export type Undo = () => Promise<void>;

export type Toast = { message: string; isError?: boolean; undo?: Undo };

export type ToastState = {
  toast: Toast | null;
  /** Replaces the current toast, which ends its offer to undo. */
  showToast(toast: Toast): void;
  dismissToast(): void;
};

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  return createStore<ToastState>((set) => ({
    toast: null,
    showToast: (toast) => set({ toast }),
    dismissToast: () => set({ toast: null }),
  }));
}
