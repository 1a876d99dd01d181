import { readEvent } from "@/lib/db/flock";
import { farm } from "@/lib/db/farm";
import type { Attempt } from "./use-attempt";
import { useAttempt } from "./use-attempt";
import { useRoutes } from "./routes";

/** Swaps a linked entry's form for the form of the event that owns it. */
export function useLinkedEvent(eventId: string): Pick<Attempt, "problem"> & { open(): Promise<void> } {
  const routes = useRoutes();
  const { run, problem } = useAttempt("Could not open the event, try again");
  return {
    problem,
    open: () =>
      run(async () =>
        routes.replace("EventForm", { event: await farm.read((sql) => readEvent(sql, eventId)) }),
      ),
  };
}
