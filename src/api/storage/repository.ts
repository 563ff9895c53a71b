/** A key-value database that holds only this app's user data. Every method rejects on failure. */
export interface Repository {
  /** Resolves to null when `key` has no value. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  /** Removes every key atomically. */
  clear(): Promise<void>;
}
