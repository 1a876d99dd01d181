import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { Card } from "@/components/ui/card";
import { type Question, useConfirm } from "@/components/ui/confirm";
import { announceDone } from "@/components/ui/feedback";
import { Problem } from "@/components/ui/problem";
import { MenuRow } from "@/components/ui/rows";
import { type PendingRestore, prepareRestore, saveBackup } from "@/hooks/backup";
import { useAttempt } from "@/hooks/use-attempt";
import { BackupProgress } from "./backup-progress";
import { HoldingsTable } from "./holdings-table";

function replacement({ inFile, onPhone, replace }: PendingRestore): Question {
  return {
    title: "Restore this backup?",
    hint: "It replaces everything on this phone. This cannot be undone.",
    detail: (
      <>
        <HoldingsTable inFile={inFile} onPhone={onPhone} />
        <BackupProgress stage="Restoring" />
      </>
    ),
    answers: [
      { label: "Replace all data", run: () => replace().then(() => announceDone("Backup restored")) },
    ],
  };
}

export function BackupCard(): ReactNode {
  const confirm = useConfirm();
  const saving = useAttempt();
  const reading = useAttempt("Could not read the file, try again");

  async function restore(): Promise<void> {
    const pending = await prepareRestore();
    if (pending) confirm(replacement(pending));
  }

  return (
    <Card className="gap-5">
      <MenuRow
        label="Save backup"
        hint="One file, to keep somewhere off this phone"
        icon={Share}
        onPress={() => saving.run(saveBackup)}
      />
      <BackupProgress stage="Saving" />
      <Problem message={saving.problem} />
      <MenuRow
        label="Restore backup"
        hint="Replace this phone's records with a file's"
        icon={ArchiveRestore}
        onPress={() => reading.run(restore)}
      />
      <BackupProgress stage="Checking the file" />
      <Problem message={reading.problem} />
    </Card>
  );
}
