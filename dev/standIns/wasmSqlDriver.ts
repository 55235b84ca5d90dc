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

  function loadBytes(handle: WasmDatabase, bytes: Uint8Array) {
    const pointer = wasm.alloc(bytes.length || 1);
    wasm.heap8u().set(bytes, pointer);
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
    handle.checkRc(
      capi.sqlite3_deserialize(handle, 'main', pointer, bytes.length, bytes.length, flags),
    );
  }

  function isInTransaction(handle: WasmDatabase) {
    return capi.sqlite3_txn_state(handle, 'main') !== capi.SQLITE_TXN_NONE;
  }

  function toBindings(parameters?: readonly SqlValue[]) {
    return parameters?.length ? [...parameters] : undefined;
  }

  function createConnection(
    handle: WasmDatabase,
    hooks: { afterWrite?(): Promise<void>; close(): Promise<void> },
  ): SqlConnection {
    return {
      async executeScript(sql) {
        handle.exec(sql);
        await hooks.afterWrite?.();
      },
      async runStatement(sql, parameters) {
        handle.exec({ sql, bind: toBindings(parameters) });
        const changeCount = handle.changes();
        await hooks.afterWrite?.();
        return { changeCount };
      },
      async queryRows<Row>(sql: string, parameters?: readonly SqlValue[]) {
        return Array.from(
          handle.selectObjects(sql, toBindings(parameters)),
          (row) => ({ ...row }) as Row,
        );
      },
      exportSnapshot: (path) => fileStore.writeBytes(path, capi.sqlite3_js_db_export(handle)),
      async restoreSnapshot(path) {
        loadBytes(handle, await fileStore.readBytes(path));
        await hooks.afterWrite?.();
      },
      close: hooks.close,
    };
  }

  const liveHandle = new sqlite3.oo1.DB(':memory:');
  if (initialBytes) loadBytes(liveHandle, initialBytes);

  return {
    async openDatabase() {
      if (isInTransaction(liveHandle)) liveHandle.exec('ROLLBACK');
      return createConnection(liveHandle, {
        async afterWrite() {
          if (onCommit && !isInTransaction(liveHandle))
            await onCommit(capi.sqlite3_js_db_export(liveHandle));
        },
        async close() {},
      });
    },
    async openSnapshot(path) {
      const handle = new sqlite3.oo1.DB(':memory:');
      loadBytes(handle, await fileStore.readBytes(path));
      let isModified = false;
      return createConnection(handle, {
        async afterWrite() {
          isModified = true;
        },
        async close() {
          if (isModified) await fileStore.writeBytes(path, capi.sqlite3_js_db_export(handle));
          handle.close();
        },
      });
    },
  };
}
