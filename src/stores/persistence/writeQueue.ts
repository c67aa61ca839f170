import type { KeyValueStorage } from '../../platform/services';

/** Writes to `storage` one key at a time. A failed write stays queued for the next `flush`. */
export function createWriteQueue(storage: KeyValueStorage, onFailure: () => void) {
  /** In the order of each key's latest change. `null` removes the key. */
  const pendingTexts = new Map<string, string | null>();
  let lastFlush = Promise.resolve(true);

  async function writePendingTexts(): Promise<boolean> {
    let isSaved = true;
    for (const [key, text] of Array.from(pendingTexts)) {
      try {
        await (text === null ? storage.removeItem(key) : storage.setItem(key, text));
        if (pendingTexts.get(key) === text) pendingTexts.delete(key);
      } catch {
        // The remaining keys are still written: on a full disk, a removal frees space.
        isSaved = false;
      }
    }
    if (!isSaved) onFailure();
    return isSaved;
  }

  return {
    enqueue(key: string, text: string | null): void {
      pendingTexts.delete(key);
      pendingTexts.set(key, text);
    },
    /** Resolves true once every queued text is stored. Never rejects. */
    flush(): Promise<boolean> {
      lastFlush = lastFlush.then(writePendingTexts);
      return lastFlush;
    },
  };
}
