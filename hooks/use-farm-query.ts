import { keepPreviousData, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { createContext, use } from "react";
import type { Reader } from "@/lib/db/connection";
import { farm } from "@/lib/db/farm";
import { LAST_POSITION, type Position } from "@/lib/db/paging";
import { queryClient, type Topic } from "./query-client";

type Key = [Topic, ...unknown[]];
export type Pages<Page> = { pages: Page[] | undefined; loadMore(): void };

/** A hidden tab reads nothing until it is shown again, so a save waits only for what is on screen. */
export const TabShown = createContext(true);

/** When the key changes, the old result stays up until the new one is read: label it from the result. */
export function useFarmQuery<T>(queryKey: Key, job: (sql: Reader) => Promise<T>): T | undefined {
  return useQuery({
    queryKey,
    queryFn: () => farm.read(job),
    subscribed: use(TabShown),
    placeholderData: keepPreviousData,
  }).data;
}

export function useFarmPages<Page extends { next: Position | null }>(
  queryKey: Key,
  job: (sql: Reader, before: Position) => Promise<Page>,
): Pages<Page> {
  const { data, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => farm.read((sql) => job(sql, pageParam)),
    initialPageParam: LAST_POSITION,
    getNextPageParam: (page) => page.next,
    subscribed: use(TabShown),
    placeholderData: keepPreviousData,
  });

  // A page added to stale ones would pass them off as fresh, so they are read again first.
  async function loadMore(): Promise<void> {
    if (queryClient.getQueryState(queryKey)?.isInvalidated) await refetch({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }

  return { pages: data?.pages, loadMore };
}
