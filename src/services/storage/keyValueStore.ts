/** Keys consist of letters, digits, `_`, `-` and `.`. Every call rejects when it fails. */
export interface KeyValueStore {
  get: (key: string) => Promise<string | null>;
  /** Atomic: after a failure or an interruption, `get` returns the whole old or new value. */
  set: (key: string, value: string) => Promise<void>;
  /** Succeeds when the key is absent. */
  remove: (key: string) => Promise<void>;
  listKeys: () => Promise<string[]>;
}
