import * as v from 'valibot';

import type { Database } from './database';

/**
 * A chunk takes no more records beyond this many characters. Records never move between chunks, so
 * the margin up to the 256 KB limit covers multi-byte titles and titles that grow later.
 */
const CHUNK_FILL_LENGTH = 64_000;

const ChunkSchema = v.array(v.unknown());

interface Chunk<Item> {
  readonly key: string;
  records: Item[];
  /** Entries that failed validation. They are written back unchanged. */
  readonly invalidEntries: readonly unknown[];
}

const listEntries = <Item>(chunk: Chunk<Item>) => [...chunk.invalidEntries, ...chunk.records];

/** Records with unique ids, split across the keys of `name`. */
export function createChunkedCollection<Item extends { readonly id: string }>(
  database: Database,
  name: string,
  schema: v.GenericSchema<unknown, Item>,
) {
  let chunks: Chunk<Item>[] = [];

  function parseChunk(key: string, entries: readonly unknown[]): Chunk<Item> {
    const records: Item[] = [];
    const invalidEntries: unknown[] = [];
    for (const entry of entries) {
      const result = v.safeParse(schema, entry);
      if (result.success) records.push(result.output);
      else invalidEntries.push(entry);
    }
    return { key, records, invalidEntries };
  }

  /** Replaces or removes the stored records, and returns the chunks that changed. */
  function updateRecords(recordsById: ReadonlyMap<string, Item>): Chunk<Item>[] {
    const changedChunks = chunks.filter(({ records }) =>
      records.some((record) => recordsById.get(record.id) !== record),
    );
    for (const chunk of changedChunks) {
      chunk.records = chunk.records.flatMap(({ id }) => recordsById.get(id) ?? []);
    }
    return changedChunks;
  }

  /** Fills the last chunk and then new ones, and returns the chunk of each record. */
  function appendRecords(records: readonly Item[]): Chunk<Item>[] {
    let chunk: Chunk<Item> | undefined = chunks[chunks.length - 1];
    let chunkLength = chunk === undefined ? 0 : JSON.stringify(listEntries(chunk)).length;
    return records.map((record) => {
      const recordLength = JSON.stringify(record).length + 1;
      if (chunk === undefined || chunkLength + recordLength > CHUNK_FILL_LENGTH) {
        chunk = { key: database.createKey(name), records: [], invalidEntries: [] };
        chunks.push(chunk);
        chunkLength = 0;
      }
      chunk.records.push(record);
      chunkLength += recordLength;
      return chunk;
    });
  }

  return {
    /** Reads one chunk at a time, so that input and rendering run in between. */
    async load(): Promise<Item[]> {
      // An id repeats when it was saved again while its chunk was unreadable. The newest one wins.
      const recordsById = new Map<string, Item>();
      for (const key of await database.listKeys(name)) {
        const entries = await database.readValue(key, ChunkSchema);
        if (entries === null) continue;
        const chunk = parseChunk(key, entries);
        chunks.push(chunk);
        chunk.records.forEach((record) => recordsById.set(record.id, record));
      }
      return Array.from(recordsById.values());
    },

    /** Queues a write of each chunk that differs from `records`. Requires a finished `load`. */
    enqueueChanges(records: readonly Item[]): void {
      const recordsById = new Map(records.map((record) => [record.id, record]));
      const updatedChunks = updateRecords(recordsById);
      chunks.forEach((chunk) => chunk.records.forEach(({ id }) => recordsById.delete(id)));
      const extendedChunks = appendRecords(Array.from(recordsById.values()));
      for (const chunk of new Set([...updatedChunks, ...extendedChunks])) {
        const entries = listEntries(chunk);
        if (entries.length === 0) database.enqueueRemoval(chunk.key);
        else database.enqueueWrite(chunk.key, entries);
      }
    },

    /** Queues the removal of every loaded chunk, with its invalid entries. */
    enqueueClear(): void {
      chunks.forEach(({ key }) => database.enqueueRemoval(key));
      chunks = [];
    },
  };
}
