import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Collection } from "@/core/api/collections";
import { t } from "@/core/i18n";
import { GlyphMosaic } from "../spots/GlyphMosaic";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Row";

export function CollectionFacts({ collection }: { collection: Collection }): ReactNode {
  const { isPublic, spotCount } = collection;
  return (
    <Row gap={4}>
      <Icon name={isPublic ? "globe-outline" : "lock-closed"} size={13} color="softInk" />
      <AppText variant="secondary" color="softInk">
        {isPublic ? t("Public") : t("Private")} ·{" "}
        {t("{count, plural, one {# spot} other {# spots}}", { count: spotCount })}
      </AppText>
    </Row>
  );
}

interface CollectionSummaryProps {
  collection: Collection;
  trailing: ReactNode;
}

export function CollectionSummary({ collection, trailing }: CollectionSummaryProps): ReactNode {
  return (
    <Row gap={12}>
      <GlyphMosaic snackTypes={collection.snackTypes} emptyIcon="bookmark-outline" />
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={2}>
          {collection.name}
        </AppText>
        <CollectionFacts collection={collection} />
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, gap: 2 } });
