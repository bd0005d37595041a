import type { ReactNode } from "react";
import { View } from "react-native";
import { t } from "@/core/i18n";
import { snackLabel, type SnackType } from "@/core/snacks";
import { formatDay } from "@/lib/format/calendar";
import { showDate } from "@/lib/harvests/calendarStore";
import { themedStyles } from "@/lib/theme/theme";
import { radii } from "@/lib/theme/tokens";
import { SnackGlyph } from "../spots/SnackGlyph";
import { AppText } from "../ui/AppText";
import { Row } from "../ui/Row";
import { Touchable } from "../ui/Touchable";

const MAX_GLYPHS = 3;

/** Seven days must fit across, whatever the text size. */
export const MAX_CALENDAR_TEXT_SCALE = 1.4;

interface DayCellProps {
  date: string;
  picked?: SnackType[];
  isToday: boolean;
  isChosen: boolean;
}

export function DayCell({ date, picked = [], isToday, isChosen }: DayCellProps): ReactNode {
  const styles = useStyles();
  const label = [
    formatDay(date, "dayAndMonth"),
    ...(isToday ? [t("today")] : []),
    ...picked.map(snackLabel),
  ];
  const hasHarvests = picked.length > 0;
  const ink = hasHarvests ? "ink" : "softInk";
  return (
    <Touchable
      role="radio"
      aria-label={label.join(", ")}
      aria-checked={isChosen}
      onPress={() => showDate(isChosen ? null : date)}
      style={[styles.cell, isChosen && styles.chosen]}
    >
      <View style={[styles.number, isToday && styles.today]}>
        <AppText
          variant={hasHarvests || isToday ? "strong" : "secondary"}
          color={isToday ? "surface" : ink}
          maxFontSizeMultiplier={MAX_CALENDAR_TEXT_SCALE}
        >
          {formatDay(date, "day")}
        </AppText>
      </View>
      <Row gap={0} style={styles.glyphs}>
        {picked.slice(0, MAX_GLYPHS).map((snackType) => (
          <SnackGlyph
            key={snackType}
            snackType={snackType}
            size={picked.length < MAX_GLYPHS ? 17 : 12}
          />
        ))}
      </Row>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  cell: {
    minWidth: 0,
    alignItems: "center",
    paddingVertical: 2,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: "transparent",
  },
  chosen: { borderColor: colors.action, backgroundColor: colors.actionTint },
  number: {
    minWidth: 22,
    minHeight: 22,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 2,
    borderRadius: radii.pill,
  },
  today: { backgroundColor: colors.action },
  glyphs: { height: 18 },
}));
