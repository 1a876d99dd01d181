import { notifyManager, type Query, QueryClient } from "@tanstack/react-query";

// Results reach the screen in the same turn, and so in the same frame as the form that closes.
notifyManager.setScheduler(queueMicrotask);

export const queryClient = new QueryClient({
  defaultOptions: {
    // Only this app writes the file, so a result stays right until `STALE_AFTER` says otherwise.
    queries: { networkMode: "always", staleTime: Infinity, retry: false, throwOnError: true },
  },
});

/** The one place that knows which queries a change makes stale. A query's key starts with its topic. */
const STALE_AFTER = {
  eggs: ["eggPages", "laying", "bestDay", "report"],
  flock: ["birds", "events", "eggPages", "laying", "finance", "report"],
  finance: ["finance", "events", "report"],
  reminders: ["reminders"],
  settings: ["settings"],
  clock: ["birds"],
} as const;

export type Change = keyof typeof STALE_AFTER;
export type Topic = (typeof STALE_AFTER)[Change][number];

/** Resolves once the queries on screen have been read again. */
export function markStale(change: Change): Promise<void> {
  const predicate = ({ queryKey }: Query) => STALE_AFTER[change].some((topic) => topic === queryKey[0]);
  // A read of several pages may have begun before the change, and must not pass for fresh when it ends.
  void queryClient.cancelQueries({ predicate });
  return queryClient.invalidateQueries({ predicate });
}
