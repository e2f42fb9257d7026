import { useStore } from 'zustand';
import type { Template } from '@/domain/template';
import { useStores } from '@/stores/stores-context';

export function useTemplates(): readonly Template[] {
  return useStore(useStores().templateStore, (state) => state.templates);
}
