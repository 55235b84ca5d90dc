import type { Database as WasmDatabase, Sqlite3Static } from '@sqlite.org/sqlite-wasm';

import type { FileStore } from '@/device/fileStore';
import type { SqlConnection, SqlDriver, SqlValue } from '@/device/sqlDriver';

interface WasmSqlDriverOptions {
  sqlite3: Sqlite3Static;
  fileStore: FileStore;
  /** The database as an earlier `onCommit` received it. */
  initialBytes?: Uint8Array;
  onCommit?(bytes: Uint8Array): Promise<void>;
}

/**
 * Real SQLite, with FTS5, in memory. The database outlives its connections, so opening it again
 * behaves like a relaunch.
 */
export function createWasmSqlDriver(options: WasmSqlDriverOptions): SqlDriver {
  const { sqlite3, fileStore, initialBytes, onCommit } = options;
  const { capi, wasm } = sqlite3;

  // Deserializing into a handle that has run queries can crash, so each load gets a new one.
  function openHandle(bytes?: Uint8Array): WasmDatabase {
    const handle = new sqlite3.oo1.DB(':memory:');
    if (!bytes) return handle;
    const pointer = wasm.alloc(bytes.length || 1);
    wasm.heap8u().set(bytes, pointer);
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
    handle.checkRc(
      capi.sqlite3_deserialize(handle, 'main', pointer, bytes.length, bytes.length, flags),
    );
    return handle;
  }

  function isInTransaction(handle: WasmDatabase) {
    return capi.sqlite3_txn_state(handle, 'main') !== capi.SQLITE_TXN_NONE;
  }

  function toBindings(parameters?: readonly SqlValue[]) {
    return parameters?.length ? [...parameters] : undefined;
  }

  function createConnection(
    store: { handle: WasmDatabase },
    hooks: { afterWrite?(): Promise<void>; close(): Promise<void> },
  ): SqlConnection {
    return {
      async executeScript(sql) {
        store.handle.exec(sql);
        await hooks.afterWrite?.();
      },
      async runStatement(sql, parameters) {
        store.handle.exec({ sql, bind: toBindings(parameters) });
        const changeCount = store.handle.changes();
        await hooks.afterWrite?.();
        return { changeCount };
      },
      async queryRows<Row>(sql: string, parameters?: readonly SqlValue[]) {
        const rows = store.handle.selectObjects(sql, toBindings(parameters));
        return Array.from(rows, (row) => ({ ...row }) as Row);
      },
      exportSnapshot: (path) => fileStore.writeBytes(path, capi.sqlite3_js_db_export(store.handle)),
      async restoreSnapshot(path) {
        const restoredHandle = openHandle(await fileStore.readBytes(path));
        restoredHandle.exec('PRAGMA foreign_keys = ON');
        store.handle.close();
        store.handle = restoredHandle;
        await hooks.afterWrite?.();
      },
      close: hooks.close,
    };
  }

  const live = { handle: openHandle(initialBytes) };
  return {
    async openDatabase() {
      if (isInTransaction(live.handle)) live.handle.exec('ROLLBACK');
      return createConnection(live, {
        async afterWrite() {
          if (!onCommit || isInTransaction(live.handle)) return;
          await onCommit(capi.sqlite3_js_db_export(live.handle));
        },
        async close() {},
      });
    },
    async openSnapshot(path) {
      const snapshot = { handle: openHandle(await fileStore.readBytes(path)) };
      return createConnection(snapshot, {
        async close() {
          const bytes = capi.sqlite3_js_db_export(snapshot.handle);
          snapshot.handle.close();
          await fileStore.writeBytes(path, bytes);
        },
      });
    },
  };
}
