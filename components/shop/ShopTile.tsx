import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import type { ShopItem } from "@/core/api/shop";
import { isWorn } from "@/core/cosmetics";
import { t } from "@/core/i18n";
import type { SignedInForager } from "@/hooks/use-user";
import { themedStyles } from "@/lib/theme/theme";
import { radii, space } from "@/lib/theme/tokens";
import { Avatar } from "../foragers/Avatar";
import { CosmeticArt } from "../foragers/CosmeticArt";
import { Snackberries } from "../foragers/Snackberries";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Pill } from "../ui/Pill";
import { Row } from "../ui/Row";
import { ShopItemButton } from "./ShopItemButton";

const ONE_COLUMN_FONT_SCALE = 1.5;

export function ShopTile({ item, user }: { item: ShopItem; user: SignedInForager }): ReactNode {
  const styles = useStyles();
  const isOn = isWorn(user, item.id);
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      style={[styles.tile, fontScale >= ONE_COLUMN_FONT_SCALE && styles.wide, isOn && styles.worn]}
    >
      <View style={styles.stage}>
        {item.kind === "frame" ? (
          <Avatar forager={{ ...user, avatarFrameId: item.id }} size={64} />
        ) : (
          <CosmeticArt id={item.id} size={68} />
        )}
      </View>
      <View style={styles.facts}>
        <AppText variant="label">{item.name}</AppText>
        <Row spreads wraps>
          {item.isOwned ? (
            <Pill label={isOn ? t("Equipped") : t("Owned")} icon="checkmark" />
          ) : (
            <Snackberries amount={item.price} />
          )}
          {item.exclusive && <Pill label={t("Premium")} tone="premium" />}
        </Row>
      </View>
      <ShopItemButton item={item} user={user} />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: { flexGrow: 1, flexBasis: "40%", padding: space.sm },
  wide: { flexBasis: "100%" },
  worn: { borderColor: colors.action },
  stage: {
    height: 104,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
    backgroundColor: colors.page,
  },
  facts: { flexGrow: 1, gap: 4, paddingHorizontal: 2 },
}));
