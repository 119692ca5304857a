import type { Database } from '@/domain/database';

export interface OperationContext {
  /** The time of the commit, in epoch milliseconds. */
  now: number;
  createId: () => string;
}

/**
 * One user action as a pure function. The store runs it on the latest database and commits the
 * result atomically. It returns `database` itself when there is nothing to change.
 */
export type Operation = (database: Database, context: OperationContext) => Database;

/** An `Operation` that runs in time slices. No other commit starts until it has finished. */
export type AsyncOperation = (database: Database, context: OperationContext) => Promise<Database>;

/** Returns an operation that applies `operations` in order, in one commit. */
export function combineOperations(operations: readonly Operation[]): Operation {
  return (database, context) =>
    operations.reduce((current, operation) => operation(current, context), database);
}

/** The database immediately before and after a committed operation. */
export interface Commit {
  before: Database;
  after: Database;
}
