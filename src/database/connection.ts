import type { SqlConnection, SqlValue } from '@/device/sqlDriver';

import { findWrittenTable, type TableChange } from './tableNames';

/** What a repository function runs on: the database itself, or a transaction. */
export interface Session {
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters?: readonly SqlValue[]): Promise<{ changeCount: number }>;
  queryRows<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  createId(): string;
}

export interface Database extends Session {
  /** `work` must use only its own session: a call on the database would wait for it forever. */
  runTransaction<Result>(work: (session: Session) => Promise<Result>): Promise<Result>;
  /** Holds the queue outside a transaction, for snapshots. Reports a change to every table. */
  runExclusive<Result>(work: (connection: SqlConnection) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each commit that wrote. Returns the unsubscribe function. */
  subscribeToChanges(listener: (change: TableChange) => void): () => void;
  close(): Promise<void>;
}

/** Puts one connection behind a queue, so that no statement joins another caller's transaction. */
export function createDatabase(connection: SqlConnection, createId: () => string): Database {
  const listeners = new Set<(change: TableChange) => void>();
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  }

  function emitChange(change: TableChange) {
    listeners.forEach((listener) => listener(change));
  }

  async function runTracked<Result>(work: (session: Session) => Promise<Result>) {
    const writtenTables = new Set<string | null>();
    const result = await work({
      createId,
      executeScript(sql) {
        writtenTables.add(null);
        return connection.executeScript(sql);
      },
      async runStatement(sql, parameters) {
        const outcome = await connection.runStatement(sql, parameters);
        if (outcome.changeCount > 0) writtenTables.add(findWrittenTable(sql));
        return outcome;
      },
      queryRows: (sql, parameters) => connection.queryRows(sql, parameters),
    });
    if (writtenTables.has(null)) emitChange('all');
    else if (writtenTables.size > 0) emitChange([...writtenTables].filter((name) => name !== null));
    return result;
  }

  async function runAtomically<Result>(work: () => Promise<Result>) {
    await connection.executeScript('BEGIN IMMEDIATE');
    try {
      const result = await work();
      await connection.executeScript('COMMIT');
      return result;
    } catch (error) {
      // On a full disk SQLite has already rolled back, and this error would hide the cause.
      await connection.executeScript('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  return {
    createId,
    executeScript: (sql) => enqueue(() => runTracked((session) => session.executeScript(sql))),
    runStatement: (sql, parameters) =>
      enqueue(() => runTracked((session) => session.runStatement(sql, parameters))),
    queryRows: (sql, parameters) => enqueue(() => connection.queryRows(sql, parameters)),
    runTransaction: (work) =>
      enqueue(() => runTracked((session) => runAtomically(() => work(session)))),
    runExclusive: (work) => enqueue(() => work(connection).finally(() => emitChange('all'))),
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => enqueue(() => connection.close()),
  };
}
