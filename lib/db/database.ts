import { Refusal } from "@/lib/rules/refusal";
import { connect, type Connection, type Reader, type Writer } from "./connection";
import { migrate } from "./migrate";
import { createQueue } from "./queue";

export type Database = {
  read<T>(job: (sql: Reader) => Promise<T>): Promise<T>;
  /** All of the job is saved, or none of it. */
  write<T>(job: (sql: Writer) => Promise<T>): Promise<T>;
  /** Closes the file and runs `whileClosed`. The next job opens it again. */
  close(whileClosed?: () => void | Promise<void>): Promise<void>;
};

/** Puts every read and write in one queue, on one connection that the first job opens and migrates. */
export function createDatabase(fileName: () => string): Database {
  const enqueue = createQueue();
  let connection: Connection | undefined;

  async function disconnect(): Promise<void> {
    const closing = connection;
    connection = undefined;
    await closing?.close();
  }

  function withConnection<T>(job: (open: Connection) => Promise<T>): Promise<T> {
    return enqueue(async () => {
      try {
        if (!connection) {
          connection = await connect(fileName());
          await migrate(connection);
        }
        return await job(connection);
      } catch (error) {
        // After a fault, even the rollback may have failed. Closing drops whatever was not committed.
        if (!(error instanceof Refusal)) await disconnect().catch(() => undefined);
        throw error;
      }
    });
  }

  return {
    read: (job) => withConnection(({ reader }) => job(reader)),
    write: (job) => withConnection(({ transact }) => transact(job)),
    close: (whileClosed) => enqueue(() => disconnect().then(whileClosed)),
  };
}
