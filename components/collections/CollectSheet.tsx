import { useState, type ReactNode } from "react";
import { collectionsApi, type Collection } from "@/core/api/collections";
import { t } from "@/core/i18n";
import { useApiPages } from "@/hooks/use-api-query";
import { useApiWrite } from "@/hooks/use-api-write";
import { useIsOffline } from "@/hooks/use-is-offline";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { ForagersOnly } from "../ui/ForagersOnly";
import { Icon } from "../ui/Icon";
import { OfflineBanner } from "../ui/OfflineBanner";
import { QueryState } from "../ui/QueryState";
import { Sheet, type SheetProps } from "../ui/Sheet";
import { ShowMore } from "../ui/ShowMore";
import { Touchable } from "../ui/Touchable";
import { CollectionSheet } from "./CollectionSheet";
import { collectionsPitch } from "./collectionsPitch";
import { CollectionSummary } from "./CollectionSummary";

function Choice({ collection, spotId }: { collection: Collection; spotId: string }): ReactNode {
  const add = useApiWrite(collectionsApi.addCollectionSpot);
  const remove = useApiWrite(collectionsApi.removeCollectionSpot);
  const isBusy = add.isPending || remove.isPending;
  const isChosen = isBusy ? add.isPending : collection.spotIds.includes(spotId);
  const params = { id: collection.id, spotId };
  return (
    <Touchable
      role="checkbox"
      aria-label={collection.name}
      aria-checked={isChosen}
      disabled={useIsOffline()}
      onPress={() => isBusy || (isChosen ? remove : add).send({ params })}
    >
      <CollectionSummary
        collection={collection}
        trailing={
          <Icon
            name={isChosen ? "checkmark-circle" : "ellipse-outline"}
            size={28}
            color={isChosen ? "action" : "fieldEdge"}
          />
        }
      />
    </Touchable>
  );
}

interface CollectSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  spotId: string;
}

/** Puts a spot into the user's collections, or takes it out. */
export function CollectSheet({ spotId, isOpen, onClose }: CollectSheetProps): ReactNode {
  const isOffline = useIsOffline();
  const [isCreating, setIsCreating] = useState(false);
  const query = useApiPages(collectionsApi.listCollections, {}, { enabled: isOpen });

  if (isOpen && isCreating)
    return <CollectionSheet firstSpotId={spotId} onClose={() => setIsCreating(false)} />;
  return (
    <Sheet title={t("Add to a collection")} isOpen={isOpen} onClose={onClose}>
      <ForagersOnly {...collectionsPitch()}>
        <OfflineBanner />
        <QueryState query={query}>
          {(collections) =>
            collections.length === 0 ? (
              <AppText color="softInk">{collectionsPitch().message}</AppText>
            ) : (
              collections.map((collection) => (
                <Choice key={collection.id} collection={collection} spotId={spotId} />
              ))
            )
          }
        </QueryState>
        <ShowMore query={query} />
        <Button
          label={t("New collection")}
          icon="add"
          tone="tinted"
          disabled={isOffline}
          onPress={() => setIsCreating(true)}
        />
      </ForagersOnly>
    </Sheet>
  );
}
