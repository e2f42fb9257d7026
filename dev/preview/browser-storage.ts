import { createMemoryStorage, type TextStorage } from '../stand-ins/text-storage';

export type PreviewStorage = {
  createTextStorage(key: string): TextStorage;
  databaseFile?: Uint8Array;
  saveDatabaseFile?(file: Uint8Array): Promise<void>;
};

const DATABASE_KEY = '/database.sqlite';

/** Without `name`, nothing outlives the page. */
export async function openPreviewStorage(name: string | undefined): Promise<PreviewStorage> {
  if (name === undefined) return { createTextStorage: createMemoryStorage };

  // The database can exceed the quota of localStorage, so it is stored with the Cache API.
  const cache = await caches.open(name);
  const response = await cache.match(DATABASE_KEY);
  return {
    databaseFile: response && new Uint8Array(await response.arrayBuffer()),
    saveDatabaseFile: (file) => cache.put(DATABASE_KEY, new Response(file as Uint8Array<ArrayBuffer>)),
    createTextStorage: (key) => ({
      read: async () => localStorage.getItem(`${name}:${key}`),
      write: async (text) => localStorage.setItem(`${name}:${key}`, text),
      clear: async () => localStorage.removeItem(`${name}:${key}`),
    }),
  };
}

export async function clearPreviewStorage(): Promise<void> {
  localStorage.clear();
  await Promise.all((await caches.keys()).map((name) => caches.delete(name)));
}
