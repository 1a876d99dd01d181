import { getDocumentAsync } from "expo-document-picker";
import type { PickedFile } from "./parse";

let downloadUrl: string | undefined;

/** A download reads its blob in its own time, so one stays until the next. */
export function deleteSharedCopy(): void {
  if (downloadUrl) URL.revokeObjectURL(downloadUrl);
}

export async function handOver(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  deleteSharedCopy();
  downloadUrl = URL.createObjectURL(new Blob([bytes], { type: "application/json" }));
  Object.assign(document.createElement("a"), { href: downloadUrl, download: name }).click();
}

export async function withPickedFile<T>(read: (file: PickedFile) => Promise<T>): Promise<T | undefined> {
  const [picked] = (await getDocumentAsync({ type: "*/*", base64: false })).assets ?? [];
  if (!picked?.file) return undefined;
  const { file, uri } = picked;
  URL.revokeObjectURL(uri);
  return read({ size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) });
}
