import { sendRequest } from './sendRequest';
import type { TableSource, WorkerThread } from './types';

export interface TableLoader {
  /** Sends the tables that the thread lacks, one at a time to limit the text held in memory. */
  loadTables(tables: readonly TableSource[]): Promise<void>;
  /** Makes the next `loadTables` repeat an unfinished load instead of waiting for it. */
  discardPendingLoads(): void;
}

export function createTableLoader(thread: WorkerThread): TableLoader {
  const loadedNames = new Set<string>();
  const pendingLoads = new Map<string, Promise<void>>();

  async function sendTable({ name, byteCount, readText }: TableSource): Promise<void> {
    const tableText = await readText();
    await sendRequest(thread, { kind: 'loadTable', name, byteCount }, { tableText });
    loadedNames.add(name);
  }

  async function loadTable(table: TableSource): Promise<void> {
    if (loadedNames.has(table.name)) return;
    const load =
      pendingLoads.get(table.name) ??
      sendTable(table).finally(() => pendingLoads.delete(table.name));
    pendingLoads.set(table.name, load);
    await load;
  }

  return {
    async loadTables(tables) {
      for (const table of tables) await loadTable(table);
    },
    discardPendingLoads: () => pendingLoads.clear(),
  };
}
