import type { PaywallRequest } from '@/stores/sheet-store';

export function PaywallSheet(_props: { request: PaywallRequest }): null {
  return null;
}
