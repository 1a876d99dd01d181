import { create } from "zustand";
import { checkBackup } from "@/lib/backup/check";
import { handOver, withPickedFile } from "@/lib/backup/handover";
import { type Holdings, holdingsOf, readHoldings } from "@/lib/backup/holdings";
import type { Progress } from "@/lib/backup/progress";
import { backupFileName, composeBackup } from "@/lib/backup/save";
import { farm } from "@/lib/db/farm";
import { replaceAllData } from "./writes";

export type BackupStage = "Saving" | "Checking the file" | "Restoring";
export type PendingRestore = { inFile: Holdings; onPhone: Holdings; replace(): Promise<void> };

export const useBackupProgress = create<{ stage: BackupStage | null; percent: number }>(() => ({
  stage: null,
  percent: 0,
}));

async function showing<T>(stage: BackupStage, work: (progress: Progress) => Promise<T>): Promise<T> {
  useBackupProgress.setState({ stage, percent: 0 });
  try {
    return await work((fraction) => useBackupProgress.setState({ percent: 10 * Math.floor(fraction * 10) }));
  } finally {
    useBackupProgress.setState({ stage: null });
  }
}

export async function saveBackup(): Promise<void> {
  const bytes = await showing("Saving", (progress) => farm.read((sql) => composeBackup(sql, progress)));
  await handOver(backupFileName(new Date()), bytes);
}

/** Picks and checks a file. Nothing changes until `replace` is called. */
export async function prepareRestore(): Promise<PendingRestore | undefined> {
  const backup = await withPickedFile((file) =>
    showing("Checking the file", (progress) => checkBackup(farm, file, progress)),
  );
  if (!backup) return undefined;
  return {
    inFile: holdingsOf(backup),
    onPhone: await farm.read(readHoldings),
    replace: () => showing("Restoring", (progress) => replaceAllData(backup, progress)),
  };
}
