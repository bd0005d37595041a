import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { collectionsApi } from "@/core/api/collections";
import { t } from "@/core/i18n";
import { useApiPages } from "@/hooks/use-api-query";
import { space } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import { ShowMore } from "../ui/ShowMore";
import { CollectionRow } from "./CollectionRow";

/** A section of a profile, left out when the forager has no public collection. */
export function PublicCollections({ foragerId }: { foragerId: string }): ReactNode {
  const query = useApiPages(collectionsApi.listPublicCollections, {
    params: { id: foragerId },
    query: { limit: 5 },
  });
  if (!query.data?.length) return null;
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="panelTitle">
        {t("Public collections")}
      </AppText>
      {query.data.map((collection) => (
        <CollectionRow key={collection.id} collection={collection} />
      ))}
      <ShowMore query={query} />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });
