import { useRef, useState } from "react";
import { Refusal } from "@/lib/rules/refusal";

export type Attempt = {
  /** Runs the job, unless one is still running: a double tap acts once. */
  run(job: () => unknown): Promise<void>;
  problem: string | null;
  clearProblem(): void;
};

export function useAttempt(failure = "Could not save, try again"): Attempt {
  const running = useRef(false);
  const [problem, setProblem] = useState<string | null>(null);

  async function run(job: () => unknown): Promise<void> {
    if (running.current) return;
    running.current = true;
    setProblem(null);
    try {
      await job();
    } catch (error) {
      setProblem(error instanceof Refusal ? error.message : failure);
    }
    running.current = false;
  }

  return { run, problem, clearProblem: () => setProblem(null) };
}
