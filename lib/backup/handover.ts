import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import type { PickedFile } from "./parse";

const outbox = (): Directory => new Directory(Paths.cache, "backup");

/** The app that a file is shared with may read it after the sheet has closed, so one copy stays until the next. */
export function deleteSharedCopy(): void {
  const folder = outbox();
  if (folder.exists) folder.delete();
}

export async function handOver(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  deleteSharedCopy();
  outbox().create();
  const file = new File(outbox(), name);
  file.write(bytes);
  await shareAsync(file.uri, {
    mimeType: "application/json",
    UTI: "public.json",
    dialogTitle: "Save backup",
  });
}

/** Gives undefined if the breeder picks nothing. Any type may be picked, since messengers change it. */
export async function withPickedFile<T>(read: (file: PickedFile) => Promise<T>): Promise<T | undefined> {
  const [picked] = (await getDocumentAsync({ type: "*/*", copyToCacheDirectory: false })).assets ?? [];
  if (!picked) return undefined;
  const file = new File(picked.uri);
  try {
    return await read({ size: picked.size ?? file.size, bytes: () => file.bytes() });
  } finally {
    // iOS hands over a temporary copy. Android hands over the breeder's own file.
    if (Platform.OS === "ios" && file.exists) file.delete();
  }
}
