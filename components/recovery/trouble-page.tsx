import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, Platform } from "react-native";
import { ResetWordField } from "@/components/settings/reset-word-field";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { Problem } from "@/components/ui/problem";
import { Screen, ScrollingPage } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { setAsideAndStartAgain, tryAgain } from "@/hooks/recovery";
import { useCheckedForm } from "@/hooks/use-checked-form";
import { type Fault, faultOf } from "@/lib/db/faults";
import { resetForm } from "@/lib/rules/reset";

const EXPLANATIONS: Record<Fault, { title: string; advice: string }> = {
  corrupt: { title: "Your records file is damaged", advice: "Restart the phone and try again." },
  locked: {
    title: "Your records are in use",
    advice:
      Platform.OS === "web"
        ? "The app is open in another tab. Close that tab and try again."
        : "Wait a moment and try again.",
  },
  newer: {
    title: "Your records need a newer app",
    advice: "A later version saved them. Update the app to open them.",
  },
  migration: {
    title: "Your records could not be prepared",
    advice: "Free some space on the phone and try again.",
  },
  other: { title: "Something went wrong", advice: "If trying again does not help, restart the app." },
};

function StartAgain({ onDone }: { onDone(): void }): ReactNode {
  const { control, submit, problem } = useCheckedForm({
    defaults: { word: "" },
    schema: () => resetForm,
    save: () => setAsideAndStartAgain().then(onDone),
  });
  return (
    <Card>
      <Text variant="small" tone="soft">
        If it still will not open, you can start again with an empty farm. The damaged file is set aside, not
        deleted.
      </Text>
      <ResetWordField control={control} />
      <Problem message={problem} />
      <Button label="Set aside and start again" variant="danger" onPress={submit} />
    </Card>
  );
}

export function TroublePage({ error, onRecovered }: { error: unknown; onRecovered(): void }): ReactNode {
  const fault = faultOf(error);
  const { title, advice } = EXPLANATIONS[fault];

  function retry(): void {
    tryAgain(error);
    onRecovered();
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <Screen title="Quail Farm">
        <ScrollingPage>
          <Notice
            icon={TriangleAlert}
            accent="loss"
            title={title}
            hint={`Nothing has been changed. ${advice}`}
          />
          <Button label="Try again" onPress={retry} />
          {fault === "corrupt" && <StartAgain onDone={onRecovered} />}
          <Text variant="note" tone="soft" selectable className="pb-8">
            {String(error)}
          </Text>
        </ScrollingPage>
      </Screen>
    </KeyboardAvoidingView>
  );
}
