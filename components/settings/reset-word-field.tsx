import type { ReactNode } from "react";
import type { Control } from "react-hook-form";
import { TextField } from "@/components/ui/text-field";

export function ResetWordField({ control }: { control: Control<{ word: string }> }): ReactNode {
  return (
    <TextField
      control={control}
      name="word"
      label="Type RESET to confirm"
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}
