import type { ReactNode } from "react";
import { View } from "react-native";
import type { SnackType } from "@/core/snacks";
import { themedStyles } from "@/lib/theme/theme";
import { radii } from "@/lib/theme/tokens";
import { Icon, type IconName } from "../ui/Icon";
import { GlyphTile } from "./GlyphTile";
import { SnackGlyph } from "./SnackGlyph";

interface GlyphMosaicProps {
  snackTypes: SnackType[];
  emptyIcon: IconName;
}

/** The picture of a set of spots: up to four of its snack types on one tile. */
export function GlyphMosaic({ snackTypes, emptyIcon }: GlyphMosaicProps): ReactNode {
  const styles = useStyles();
  const shown = [...new Set(snackTypes)].slice(0, 4);
  if (shown.length === 1) return <GlyphTile snackType={shown[0]} />;
  return (
    <View style={styles.tile}>
      {shown.length === 0 && <Icon name={emptyIcon} size={24} color="softInk" />}
      {shown.map((snackType) => (
        <SnackGlyph key={snackType} snackType={snackType} size={22} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    width: 56,
    height: 56,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    justifyContent: "center",
    gap: 1,
    borderRadius: radii.floating,
    backgroundColor: colors.page,
  },
}));
