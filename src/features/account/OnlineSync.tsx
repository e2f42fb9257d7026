import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useStores } from '@/stores/stores-context';

export function OnlineSync(): null {
  const { clockStore, subscriptionStore } = useStores();
  const resyncCount = useStore(clockStore, (state) => state.resyncCount);

  useEffect(() => subscriptionStore.getState().observePurchases(), [subscriptionStore]);
  useEffect(() => void subscriptionStore.getState().refresh(), [subscriptionStore, resyncCount]);
  return null;
}
