/** Persists the settings as one JSON document. */
export type SettingsStorage = {
  /** Resolves to null before the first write. */
  read(): Promise<string | null>;
  write(json: string): Promise<void>;
};
