import { z } from "zod/v3";

/** The typed confirmation before every record goes. */
export const resetForm = z.object({
  word: z.string().refine((typed) => typed.trim().toUpperCase() === "RESET", "That is not the word RESET"),
});
