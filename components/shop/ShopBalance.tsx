import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@/core/i18n";
import { DAILY_GRANT_CAP, GRANTS } from "@/core/snackberries";
import type { SignedInForager } from "@/hooks/use-user";
import { space } from "@/lib/theme/tokens";
import { ForagerName } from "../foragers/ForagerName";
import { Snackberries } from "../foragers/Snackberries";
import { AppText } from "../ui/AppText";
import { Row } from "../ui/Row";

/** The user as others see them, with what they have to spend. */
export function ShopBalance({ user }: { user: SignedInForager }): ReactNode {
  return (
    <View style={styles.balance}>
      <Row gap={space.sm} spreads>
        <ForagerName forager={user} avatarSize={44} />
        <Snackberries amount={user.balance} variant="screenTitle" />
      </Row>
      <AppText variant="secondary" color="softInk">
        {t(
          "A new spot earns {pin} Snackberries, a rating {rating} and a harvest {harvest}, up to {count} a day.",
          {
            pin: GRANTS.pin,
            rating: GRANTS.rating,
            harvest: GRANTS.harvest,
            count: DAILY_GRANT_CAP,
          },
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ balance: { gap: 14 } });
