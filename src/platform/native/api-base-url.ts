/** Returns `value` without outer spaces or trailing slashes. Throws unless it is an HTTPS address. */
export function parseApiBaseUrl(value: string | undefined): string {
  const url = value?.trim().replace(/\/+$/, '') ?? '';
  if (!/^https:\/\/[^\s/?#]+(\/[^\s?#]*)?$/i.test(url)) {
    throw new Error(`HINOWA_API_URL must be an https:// address when the app is bundled, received "${value ?? ''}"`);
  }
  return url;
}
