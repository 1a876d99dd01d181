import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { createContext, type ReactNode, use, useEffect, useState } from "react";
import { BackHandler, Keyboard, Platform, ScrollView, View } from "react-native";
import { useAttempt } from "@/hooks/use-attempt";
import { Button, type ButtonVariant } from "./button";
import { Layer } from "./layer";
import { Notice } from "./notice";
import { Problem } from "./problem";
import { Sheet } from "./sheet";

export type Answer = { label: string; variant?: ButtonVariant; run(): unknown };
export type Question = {
  title: string;
  hint: string;
  detail?: ReactNode;
  answers: Answer[];
  cancelLabel?: string;
};

const Ask = createContext<(question: Question) => void>(() => {
  throw new Error("There is no ConfirmScope around this screen");
});

/** Asks before an act. The sheet stays up, with the reason, if the answer's `run` fails. */
export const useConfirm = (): ((question: Question) => void) => use(Ask);

function ConfirmSheet({ question, close }: { question: Question; close(): void }): ReactNode {
  const { title, hint, detail, answers, cancelLabel = "Cancel" } = question;
  const { run, problem } = useAttempt();
  // Through `run`, so that an act under way cannot seem to have been cancelled.
  const cancel = () => void run(close);

  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      void run(close);
      return true;
    });
    return () => subscription.remove();
  }, [run, close]);

  async function give(answer: Answer): Promise<void> {
    await answer.run();
    close();
  }

  const share = answers.length === 1 ? "grow basis-1/3" : undefined;
  return (
    <Sheet label={title} onDismiss={cancel}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        className="grow-0"
        contentContainerClassName="gap-4 p-6"
      >
        <Notice icon={TriangleAlert} accent="loss" title={title} hint={hint} />
        {detail}
        <Problem message={problem} />
        <View className={share ? "flex-row-reverse flex-wrap gap-3" : "gap-3"}>
          {answers.map((answer) => (
            <Button
              key={answer.label}
              label={answer.label}
              variant={answer.variant ?? "danger"}
              onPress={() => run(() => give(answer))}
              className={share}
            />
          ))}
          <Button label={cancelLabel} variant="outline" onPress={cancel} className={share} />
        </View>
      </ScrollView>
    </Sheet>
  );
}

/** Shows one question at a time, over its children. */
export function ConfirmScope({ children }: { children: ReactNode }): ReactNode {
  const [question, setQuestion] = useState<Question | null>(null);
  function ask(next: Question): void {
    Keyboard.dismiss();
    setQuestion(next);
  }
  return (
    <Ask value={ask}>
      <Layer state={question ? "covered" : "front"}>{children}</Layer>
      {question && <ConfirmSheet question={question} close={() => setQuestion(null)} />}
    </Ask>
  );
}
