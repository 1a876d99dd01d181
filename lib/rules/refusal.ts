import type { z } from "zod/v3";

/** Input that breaks a rule. The message is for the breeder; `field` says where a form shows it. */
export class Refusal extends Error {
  constructor(
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

export function accept<T>(schema: z.ZodType<T, z.ZodTypeDef, unknown>, value: unknown): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Refusal(issue?.message ?? result.error.message, issue?.path.join("."));
}

export function refuseIf(problem: string | null, field?: string): void {
  if (problem !== null) throw new Refusal(problem, field);
}
