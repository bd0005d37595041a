import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "@/lib/theme/theme";
import { radii } from "@/lib/theme/tokens";
import { CoverPhoto } from "./CoverPhoto";

/** A small square of a photo, which a tap shows whole. */
export function PhotoThumb(photo: Omit<ComponentProps<typeof CoverPhoto>, "size">): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <CoverPhoto {...photo} size="small" />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    width: 72,
    height: 72,
    marginVertical: 2,
    overflow: "hidden",
    borderRadius: radii.control,
    backgroundColor: colors.page,
  },
}));
