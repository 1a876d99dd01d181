export type Fault = "corrupt" | "locked" | "newer" | "migration" | "other";

export class SchemaError extends Error {
  constructor(
    readonly fault: "newer" | "migration",
    message: string,
  ) {
    super(message);
  }
}

/** expo-sqlite passes on SQLite's words and no code, on every platform. */
export function faultOf(error: unknown): Fault {
  const words = String(error);
  if (/malformed|not a database|no such (table|column)/i.test(words)) return "corrupt";
  // A browser gives the file's access handle to one tab.
  if (/database is locked|access handle|NoModificationAllowed|Invalid VFS state/i.test(words))
    return "locked";
  return error instanceof SchemaError ? error.fault : "other";
}
