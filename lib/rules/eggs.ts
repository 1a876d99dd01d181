import { z } from "zod/v3";
import { count, note, stamp, type Stored } from "./fields";
import type { Separators } from "./numerals";
import { type Reading, typedCount, typedNote, type TypedStamp, typedStamp } from "./typed-fields";

export const MAX_EGGS = 5000;
export const EGG_GRADES = ["good", "cracked", "broken"] as const;

export type EggGrade = (typeof EGG_GRADES)[number];
export type EggCounts = Record<EggGrade, number>;

export const eggTotal = ({ good, cracked, broken }: EggCounts): number => good + cracked + broken;

export const collectionDraft = z
  .object({ collectedAt: stamp, good: count, cracked: count, broken: count, note })
  .refine((counts) => eggTotal(counts) >= 1, { path: ["good"], message: "Enter at least 1 egg" })
  .refine((counts) => eggTotal(counts) <= MAX_EGGS, {
    path: ["good"],
    message: "One collection holds at most 5,000 eggs in total",
  });

export type CollectionDraft = z.infer<typeof collectionDraft>;
export type EggCollection = CollectionDraft & Stored;
export type TypedCollection = Record<EggGrade | "note", string> & { collectedAt: TypedStamp };

export function collectionForm(separators: Separators, now: Date): Reading<TypedCollection, CollectionDraft> {
  const eggs = typedCount(separators);
  return z
    .object({ good: eggs, cracked: eggs, broken: eggs, collectedAt: typedStamp(now), note: typedNote })
    .pipe(collectionDraft);
}

export function describeGrades(counts: EggCounts, grades: readonly EggGrade[] = EGG_GRADES): string {
  // No-break spaces keep each count with its grade.
  return grades.map((grade) => `${counts[grade]}\u00a0${grade}`).join("\u00a0· ");
}
