import { useState, type ReactNode } from "react";
import { collectionsApi, type CollectionEntry } from "@/core/api/collections";
import { availableSpots, MIN_STOPS } from "@/core/api/routes";
import { t } from "@/core/i18n";
import { useApiPages, useApiQuery } from "@/hooks/use-api-query";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useAccountId } from "@/hooks/use-user";
import { openMap } from "@/lib/navigation";
import { planRouteThrough } from "@/lib/routes/routeOpening";
import { ForagerName } from "../foragers/ForagerName";
import { ListedSpotsMap } from "../map/ListedSpotsMap";
import { AddToRouteButton } from "../routes/AddToRouteButton";
import { Button } from "../ui/Button";
import type { EmptyStateProps } from "../ui/EmptyState";
import { IconButton } from "../ui/IconButton";
import { PagedList } from "../ui/PagedList";
import { Row } from "../ui/Row";
import { Screen } from "../ui/Screen";
import { CollectionMenu } from "./CollectionMenu";
import { CollectionFacts } from "./CollectionSummary";
import { EntryMenu, entryTitle } from "./EntryMenu";
import { EntryRow } from "./EntryRow";

const empty = (): EmptyStateProps => ({
  icon: "bookmark-outline",
  title: t("No spots here yet"),
  message: t("Its owner has added none that you can see."),
});

const ownEmpty = (): EmptyStateProps => ({
  ...empty(),
  message: t("Open any spot and tap Collect to add it."),
  action: { label: t("Open the map"), onPress: openMap },
});

export function CollectionDetail({ id }: { id: string }): ReactNode {
  const isOffline = useIsOffline();
  const accountId = useAccountId();
  const [menuEntry, setMenuEntry] = useState<CollectionEntry | null>(null);
  const { data, error } = useApiQuery(collectionsApi.getCollection, { params: { id } });
  const entries = useApiPages(collectionsApi.listCollectionSpots, { params: { id } });
  const collection = error?.kind === "not_found" ? undefined : data;
  const isOwn = collection?.ownerId === accountId;
  const spots = availableSpots(entries.data ?? []);

  const actionFor = (entry: CollectionEntry): ReactNode =>
    isOwn ? (
      <IconButton
        icon="ellipsis-vertical"
        label={t("Options for {name}", { name: entryTitle(entry) })}
        color="softInk"
        disabled={isOffline}
        onPress={() => setMenuEntry(entry)}
      />
    ) : (
      entry.spot && <AddToRouteButton spot={entry.spot} />
    );

  return (
    <Screen
      title={collection?.name ?? t("Collection")}
      scrolls={false}
      map={<ListedSpotsMap spots={spots} />}
      actions={isOwn && <CollectionMenu collection={collection} />}
      footer={
        collection &&
        spots.length >= MIN_STOPS && (
          <Button
            label={t("Plan a route")}
            icon="trail-sign-outline"
            disabled={isOffline}
            onPress={() => planRouteThrough(spots, collection.spotCount)}
          />
        )
      }
    >
      <PagedList
        query={entries}
        keyOf={(entry) => entry.spotId}
        header={
          collection && (
            <Row spreads wraps>
              <ForagerName forager={collection.owner} />
              <CollectionFacts collection={collection} />
            </Row>
          )
        }
        renderItem={(entry) => <EntryRow entry={entry} trailing={actionFor(entry)} />}
        empty={isOwn ? ownEmpty() : empty()}
      />
      {isOwn && (
        <EntryMenu collection={collection} entry={menuEntry} onClose={() => setMenuEntry(null)} />
      )}
    </Screen>
  );
}
