import type { FlashListRef } from "@shopify/flash-list";
import Egg from "lucide-react-native/icons/egg";
import { type ReactNode, useEffect, useRef } from "react";
import { useConfirm } from "@/components/ui/confirm";
import { announceDone } from "@/components/ui/feedback";
import { RecordList } from "@/components/ui/record-list";
import { useToday } from "@/hooks/clock";
import { useRoutes } from "@/hooks/routes";
import { useScreenState } from "@/hooks/screen-state";
import { useEditors } from "@/hooks/use-editors";
import type { Pages } from "@/hooks/use-farm-query";
import type { EggPage } from "@/lib/db/eggs";
import type { EggCollection } from "@/lib/rules/eggs";
import type { FarmDay } from "@/lib/rules/laying";
import { dayOf } from "@/lib/rules/stamps";
import { CollectionRow } from "./collection-row";
import { DayHeader } from "./day-header";
import { collectionDeletion } from "./deletion";

type Item = FarmDay | EggCollection;

const isCollection = (item: Item): item is EggCollection => "id" in item;

function groupByDay(pages: EggPage[]): Item[] {
  const unshown = new Map(pages.flatMap(({ days }) => days).map((farmDay) => [farmDay.day, farmDay]));
  return pages
    .flatMap(({ collections }) => collections)
    .flatMap((collection) => {
      const day = dayOf(collection.collectedAt);
      const header = unshown.get(day);
      unshown.delete(day);
      return header ? [header, collection] : [collection];
    });
}

export function EggList({ pages, loadMore }: Pages<EggPage>): ReactNode {
  const routes = useRoutes();
  const confirm = useConfirm();
  const { editCollection } = useEditors();
  const today = useToday();
  const list = useRef<FlashListRef<Item>>(null);

  useEffect(
    () =>
      useScreenState.subscribe((state, before) => {
        if (state.collectionsAdded > before.collectionsAdded) list.current?.scrollToTop({ animated: false });
      }),
    [],
  );

  const askToDelete = (collection: EggCollection) => confirm(collectionDeletion(collection, announceDone));
  const openFlock = () => routes.navigate("Flock");

  return (
    <RecordList
      ref={list}
      items={pages && groupByDay(pages)}
      keyExtractor={(item) => (isCollection(item) ? item.id : item.day)}
      getItemType={(item) => (isCollection(item) ? "collection" : "day")}
      renderItem={({ item }) =>
        isCollection(item) ? (
          <CollectionRow collection={item} onEdit={editCollection} onDelete={askToDelete} />
        ) : (
          <DayHeader farmDay={item} today={today} onOpenFlock={openFlock} />
        )
      }
      onEndReached={loadMore}
      empty={{ icon: Egg, title: "No eggs yet", hint: "Log a collection to see each day's laying rate." }}
      addLabel="Add collection"
      onAdd={() => routes.navigate("CollectionForm", {})}
    />
  );
}
