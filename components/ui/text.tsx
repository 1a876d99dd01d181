import { cva, type VariantProps } from "class-variance-authority";
import type { ReactNode } from "react";
import { Text as NativeText, type TextProps } from "react-native";
import { classes } from "./classes";

const textStyle = cva("", {
  variants: {
    variant: {
      body: "font-body text-base",
      strong: "font-strong text-base",
      small: "font-body text-sm",
      label: "font-strong text-sm",
      note: "font-body text-xs",
      caption: "font-strong text-xs uppercase tracking-wide",
      title: "font-strong text-xl",
      amount: "font-heavy text-base",
      figure: "font-heavy text-2xl",
    },
    tone: {
      ink: "text-ink",
      soft: "text-soft",
      primary: "text-primary",
      "on-primary": "text-on-primary",
      page: "text-page",
      loss: "text-loss",
      eggs: "text-eggs",
      rate: "text-rate",
    },
  },
  defaultVariants: { variant: "body", tone: "ink" },
});

type Props = TextProps & VariantProps<typeof textStyle>;

export type Tone = NonNullable<Props["tone"]>;

export function Text({ variant, tone, className, ...props }: Props): ReactNode {
  return <NativeText className={classes(textStyle({ variant, tone }), className)} {...props} />;
}

/** A screen has one heading of level 1, in its title bar. */
export function Heading({ level = 2, ...props }: Props & { level?: 1 | 2 }): ReactNode {
  return <Text role="heading" aria-level={level} {...props} />;
}
