import type { ReactNode } from "react";
import { collectionsApi, type Collection, type CollectionEntry } from "@/core/api/collections";
import { t } from "@/core/i18n";
import { spotTitle } from "@/core/snacks";
import { useApiWrite } from "@/hooks/use-api-write";
import { MenuSheet } from "../ui/MenuSheet";

export function entryTitle({ spot }: CollectionEntry): string {
  return spot ? spotTitle(spot) : t("Spot unavailable");
}

interface EntryMenuProps {
  collection: Collection;
  /** Null while the menu is closed. */
  entry: CollectionEntry | null;
  onClose: () => void;
}

export function EntryMenu({ collection, entry, onClose }: EntryMenuProps): ReactNode {
  const move = useApiWrite(collectionsApi.moveCollectionSpot);
  const remove = useApiWrite(collectionsApi.removeCollectionSpot);
  if (!entry) return null;
  const params = { id: collection.id, spotId: entry.spotId };
  const place = collection.spotIds.indexOf(entry.spotId);
  const last = collection.spotIds.length - 1;
  const moveTo = (index: number) => () => move.send({ params, body: { index } });
  return (
    <MenuSheet
      title={entryTitle(entry)}
      isOpen
      onClose={onClose}
      actions={[
        place > 1 && { icon: "caret-up", title: t("Move to top"), onPress: moveTo(0) },
        place > 0 && { icon: "arrow-up", title: t("Move up"), onPress: moveTo(place - 1) },
        place < last && { icon: "arrow-down", title: t("Move down"), onPress: moveTo(place + 1) },
        place < last - 1 && { icon: "caret-down", title: t("Move to end"), onPress: moveTo(last) },
        {
          icon: "remove-circle-outline",
          title: t("Remove from collection"),
          isDestructive: true,
          onPress: () => remove.send({ params }),
        },
      ]}
    />
  );
}
