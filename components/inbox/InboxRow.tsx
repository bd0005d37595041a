import { useLinkTo } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { InboxItem } from "@/core/api/inbox";
import { t } from "@/core/i18n";
import { formatAge } from "@/lib/format/dates";
import { describeItem } from "@/lib/inbox/itemWords";
import { themedStyles } from "@/lib/theme/theme";
import { radii } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Pill } from "../ui/Pill";
import { Row } from "../ui/Row";
import { Touchable } from "../ui/Touchable";
import { SightingLine } from "../visits/SightingLine";

export function InboxRow({ item, isNew }: { item: InboxItem; isNew: boolean }): ReactNode {
  const styles = useStyles();
  const linkTo = useLinkTo();
  const { icon, headline, path } = describeItem(item);
  return (
    <Touchable onPress={() => linkTo(path)}>
      <Card style={styles.card}>
        <View style={[styles.icon, isNew && styles.newIcon]}>
          <Icon name={icon} color={isNew ? "action" : "softInk"} />
        </View>
        <View style={styles.words}>
          <AppText variant="control">{headline}</AppText>
          {item.text !== null && (
            <AppText variant="secondary" color="softInk" numberOfLines={3}>
              {t("“{words}”", { words: item.text })}
            </AppText>
          )}
          <Row wraps>
            {item.visit && (
              <SightingLine sighting={item.visit} variant="pill" isMuted={item.spot?.isPoisonous} />
            )}
            {item.createdAt && (
              <AppText variant="caption" color="softInk">
                {formatAge(item.createdAt)}
              </AppText>
            )}
            {isNew && <Pill label={t("New")} />}
            {item.needsAnswer && <Pill label={t("Needs your answer")} tone="caution" />}
          </Row>
        </View>
      </Card>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { flexDirection: "row", alignItems: "flex-start", gap: 12, padding: 12 },
  icon: { padding: 10, borderRadius: radii.pill, backgroundColor: colors.page },
  newIcon: { backgroundColor: colors.actionTint },
  words: { flex: 1, gap: 4 },
}));
