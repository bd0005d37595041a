import { useState, type ReactNode } from "react";
import { Keyboard, View } from "react-native";
import { t } from "@/core/i18n";
import { countFilters, useMapFilters } from "@/lib/map/mapFilters";
import { themedStyles } from "@/lib/theme/theme";
import { radii } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import { IconButton } from "../ui/IconButton";
import { FilterSheet } from "./FilterSheet";

export function FilterButton(): ReactNode {
  const styles = useStyles();
  const count = useMapFilters(countFilters);
  const [isOpen, setIsOpen] = useState(false);
  const open = (): void => {
    Keyboard.dismiss();
    setIsOpen(true);
  };
  return (
    <View>
      <IconButton
        icon="options-outline"
        label={count > 0 ? t("Filters, {count} on", { count }) : t("Filters")}
        onPress={open}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText variant="pill" color="surface" maxFontSizeMultiplier={1.2}>
            {count}
          </AppText>
        </View>
      )}
      <FilterSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    position: "absolute",
    top: 2,
    right: 3,
    minWidth: 20,
    alignItems: "center",
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.action,
    pointerEvents: "none",
  },
}));
