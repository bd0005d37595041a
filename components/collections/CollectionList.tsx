import { useState, type ReactNode } from "react";
import { collectionsApi } from "@/core/api/collections";
import { t } from "@/core/i18n";
import { useApiPages } from "@/hooks/use-api-query";
import { useIsOffline } from "@/hooks/use-is-offline";
import { AddButton } from "../ui/AddButton";
import { ForagersOnly } from "../ui/ForagersOnly";
import { PagedList } from "../ui/PagedList";
import { Screen } from "../ui/Screen";
import { CollectionRow } from "./CollectionRow";
import { CollectionSheet } from "./CollectionSheet";
import { collectionsPitch } from "./collectionsPitch";

export function CollectionList(): ReactNode {
  const isOffline = useIsOffline();
  const [isCreating, setIsCreating] = useState(false);
  const query = useApiPages(collectionsApi.listCollections, {});
  const create = (): void => setIsCreating(true);

  return (
    <Screen title={t("Collections")} scrolls={false} actions={<AddButton onPress={create} />}>
      <ForagersOnly {...collectionsPitch()}>
        <PagedList
          query={query}
          keyOf={(collection) => collection.id}
          renderItem={(collection) => <CollectionRow collection={collection} />}
          empty={{
            ...collectionsPitch(),
            action: isOffline ? undefined : { label: t("Create"), onPress: create },
          }}
        />
      </ForagersOnly>
      {isCreating && <CollectionSheet onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
