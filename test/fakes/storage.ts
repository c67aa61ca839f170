import type { KeyValueStorage } from '../../src/platform/services';

/** Android's cursor window. A larger value can be written, but not read. */
export const MAX_READABLE_BYTE_COUNT = 2 * 1024 * 1024;

export const countBytes = (text: string) => new TextEncoder().encode(text).length;

type Operation = keyof KeyValueStorage;

export interface FakeStorage extends KeyValueStorage {
  readonly values: Map<string, string>;
  /** The key of every successful `setItem`, in order. */
  readonly writtenKeys: string[];
  /** Awaited before each operation. Throw to fail the operation, or return a promise to delay it. */
  intercept: (operation: Operation, key: string) => unknown;
  /** Fails `operations` on keys that start with `keyPrefix`, until `clearFaults`. */
  injectFault(operations: readonly Operation[], keyPrefix?: string): void;
  clearFaults(): void;
}

export function createFakeStorage(entries: Iterable<readonly [string, string]> = []): FakeStorage {
  const values = new Map(entries);
  const storage: FakeStorage = {
    values,
    writtenKeys: [],
    intercept: () => undefined,
    injectFault(operations, keyPrefix = '') {
      storage.intercept = (operation, key) => {
        if (operations.includes(operation) && key.startsWith(keyPrefix)) {
          throw new Error(`Injected fault in ${operation}("${key}")`);
        }
      };
    },
    clearFaults() {
      storage.intercept = () => undefined;
    },
    async getItem(key) {
      await storage.intercept('getItem', key);
      const value = values.get(key);
      if (value !== undefined && countBytes(value) > MAX_READABLE_BYTE_COUNT) {
        throw new Error(`The value of "${key}" exceeds ${MAX_READABLE_BYTE_COUNT} bytes`);
      }
      return value ?? null;
    },
    async setItem(key, value) {
      await storage.intercept('setItem', key);
      values.set(key, value);
      storage.writtenKeys.push(key);
    },
    async removeItem(key) {
      await storage.intercept('removeItem', key);
      values.delete(key);
    },
    async getAllKeys() {
      await storage.intercept('getAllKeys', '');
      return Array.from(values.keys());
    },
  };
  return storage;
}
