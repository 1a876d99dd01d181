import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { type BackupStage, useBackupProgress } from "@/hooks/backup";

/** A bar, for as long as that stage is under way. */
export function BackupProgress({ stage }: { stage: BackupStage }): ReactNode {
  const percent = useBackupProgress((progress) => (progress.stage === stage ? progress.percent : null));
  if (percent === null) return null;
  return (
    <View
      role="progressbar"
      accessible
      aria-label={stage}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-1.5"
    >
      <Text variant="label">{`${stage}…`}</Text>
      <View className="h-2 overflow-hidden rounded-full bg-fill">
        <View className="h-2 bg-primary" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
