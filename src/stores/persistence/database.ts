import * as v from 'valibot';

import { createWriteQueue } from './writeQueue';
import type { KeyValueStorage } from '../../platform/services';

const FORMAT_VERSION = 1;
const BACKUP_NAME = 'backup';

const EnvelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({ version: v.pipe(v.number(), v.integer(), v.minValue(1)) }),
);

const getKeyName = (key: string) => key.split(':')[0];
const getKeySequence = (key: string) => Number(key.split(':').pop()) || 0;

export type Database = ReturnType<typeof createDatabase>;

/**
 * Versioned JSON values under `name:sequence` keys. Callers write only to a key that `readValue`
 * returned a value for, or that `createKey` made, so an unreadable value is never overwritten.
 */
export function createDatabase(storage: KeyValueStorage, onWriteFailure: () => void) {
  const queue = createWriteQueue(storage, onWriteFailure);
  let lastSequence = 0;

  async function moveToBackup(key: string, text: string): Promise<void> {
    await storage.setItem(`${BACKUP_NAME}:${key}`, text);
    await storage.removeItem(key);
  }

  return {
    /** The keys of `name`, oldest first. Empty when the keys cannot be read. */
    async listKeys(name: string): Promise<string[]> {
      const keys = await storage.getAllKeys().catch(() => []);
      lastSequence = Math.max(lastSequence, ...keys.map(getKeySequence));
      return keys
        .filter((key) => getKeyName(key) === name)
        .sort((first, second) => getKeySequence(first) - getKeySequence(second));
    },

    /** The timestamp keeps the key unused even after `listKeys` failed. */
    createKey(name: string): string {
      lastSequence = Math.max(lastSequence + 1, Date.now());
      return `${name}:${lastSequence}`;
    },

    /** Resolves null for a failed read, a newer format version and corrupt text. */
    async readValue<Value>(key: string, schema: v.GenericSchema<unknown, Value>) {
      try {
        const text = await storage.getItem(key);
        if (text === null) return null;
        const envelope = v.safeParse(EnvelopeSchema, text);
        if (envelope.success) {
          if (envelope.output.version > FORMAT_VERSION) return null;
          const state = v.safeParse(schema, envelope.output.state);
          if (state.success) return state.output;
        }
        await moveToBackup(key, text);
        return null;
      } catch {
        // The read or the backup failed. The key is unchanged, and the next start reads it again.
        return null;
      }
    },

    enqueueWrite(key: string, state: unknown): void {
      queue.enqueue(key, JSON.stringify({ version: FORMAT_VERSION, state }));
    },

    enqueueRemoval(key: string): void {
      queue.enqueue(key, null);
    },

    flush: queue.flush,

    /** Removes every key of `names`, readable or not, and every backup. Resolves true on success. */
    async purge(names: readonly string[]): Promise<boolean> {
      const keys = await storage.getAllKeys().catch(() => null);
      if (keys === null) {
        onWriteFailure();
        return false;
      }
      keys
        .filter((key) => [...names, BACKUP_NAME].includes(getKeyName(key)))
        .forEach((key) => queue.enqueue(key, null));
      return queue.flush();
    },
  };
}
