/** Persists the session token in the operating system's secure storage. */
export type TokenStorage = {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
};
