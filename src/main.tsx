import type { ReactElement } from 'react';
import { App } from '@/app/App';
import { parseApiBaseUrl } from '@/platform/native/api-base-url';
import { createNativeServices } from '@/platform/native/services';

/** Babel replaces `process.env.HINOWA_API_URL` with its value at build time. */
declare const process: { env: { HINOWA_API_URL?: string } };

const services = createNativeServices({ apiBaseUrl: parseApiBaseUrl(process.env.HINOWA_API_URL) });

export function Main(): ReactElement {
  return <App services={services} />;
}
