import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { t } from "@/core/i18n";
import { goBack } from "@/lib/navigation";
import { columns } from "@/lib/theme/layout";
import { themedStyles } from "@/lib/theme/theme";
import { radii, space } from "@/lib/theme/tokens";
import { GlyphDrawing } from "../spots/SnackGlyph";
import { AppText } from "../ui/AppText";
import { Band } from "../ui/Band";
import { IconButton } from "../ui/IconButton";
import { FieldScroll, KeyboardRoom } from "../ui/KeyboardRoom";
import { OfflineBanner } from "../ui/OfflineBanner";

export function SignInFrame({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const heading = (
    <>
      <IconButton
        icon="close"
        label={t("Close")}
        color="onBand"
        onPress={goBack}
        style={styles.close}
      />
      <View style={styles.logo}>
        <GlyphDrawing glyph="plum" size={44} />
      </View>
      <AppText role="heading" variant="screenTitle" color="onBand">
        {t("Sign in to Plumward")}
      </AppText>
      <AppText color="onBand">
        {t("Share what you find, plan routes and keep your harvests.")}
      </AppText>
    </>
  );
  return (
    <KeyboardRoom>
      <FieldScroll contentContainerStyle={[columns.page, styles.content]}>
        <Band heading={heading}>
          <OfflineBanner />
          {children}
        </Band>
      </FieldScroll>
    </KeyboardRoom>
  );
}

const useStyles = themedStyles((colors) => ({
  content: { paddingBottom: 2 * space.xl },
  close: { alignSelf: "flex-end", marginRight: -space.sm },
  logo: {
    alignSelf: "flex-start",
    marginBottom: space.xs,
    padding: space.sm,
    borderRadius: radii.card,
    backgroundColor: colors.plate,
  },
}));
