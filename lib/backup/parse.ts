import { z } from "zod/v3";
import { BACKUP_FORMAT, BACKUP_VERSION, MAX_BACKUP_BYTES } from "@/lib/rules/backup";
import { currencySymbol } from "@/lib/rules/money";
import { accept, Refusal } from "@/lib/rules/refusal";
import { MAX_REMINDERS } from "@/lib/rules/reminders";

export type PickedFile = { size: number; bytes(): Promise<Uint8Array> };

const FOREIGN = "This is not a Quail Farm backup";

const list = z.custom<unknown[]>(Array.isArray, "This list is missing");

const outline = z.object({
  version: z.literal(BACKUP_VERSION, { errorMap: () => ({ message: "This is not a known version" }) }),
  settings: z.object({ currencySymbol }),
  eggCollections: list,
  flockEvents: list,
  financeEntries: list,
  reminders: list.refine(
    ({ length }) => length <= MAX_REMINDERS,
    `There is room for ${MAX_REMINDERS} reminders`,
  ),
});

/** A backup whose records have not been checked yet. */
export type Outline = z.infer<typeof outline>;

export function damaged(place: string, cause: string): Refusal {
  return new Refusal(`This backup cannot be restored\n${place}: ${cause}`);
}

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new Refusal(
      "This file is not whole UTF-8 text\nIt is another kind of file, was cut short, or was saved in another encoding",
    );
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    if (text.trim() === "") throw new Refusal("This file is empty");
    const isOurs = text.includes(BACKUP_FORMAT) || text.includes('"eggCollections"');
    throw new Refusal(isOurs ? "This backup is cut short or damaged\nIt is not complete JSON" : FOREIGN);
  }
}

export async function parseBackup(file: PickedFile): Promise<Outline> {
  if (file.size > MAX_BACKUP_BYTES)
    throw new Refusal("This file is over 100 MB, which is too large to be a backup");
  const json = parseJson(decode(await file.bytes()));
  const header = z.object({ format: z.literal(BACKUP_FORMAT), version: z.unknown() }).safeParse(json).data;
  if (!header) throw new Refusal(FOREIGN);
  if (typeof header.version === "number" && header.version > BACKUP_VERSION) {
    throw new Refusal("This backup was saved by a newer version of the app\nUpdate the app to restore it");
  }
  try {
    return accept(outline, json);
  } catch (error) {
    throw error instanceof Refusal ? damaged(error.field ?? "The file", error.message) : error;
  }
}
