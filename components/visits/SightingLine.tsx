import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { markedStateOf, type Sighting } from "@/core/visits";
import { formatSighting } from "@/lib/format/dates";
import type { TextVariant } from "@/lib/theme/tokens";
import { VISIT_LOOKS } from "@/lib/visits/visitLooks";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Row";

interface SightingLineProps {
  sighting: Sighting;
  variant?: TextVariant;
  /** For a visit that no longer counts, or one that should invite nobody to pick. */
  isMuted?: boolean;
  /** Follows it, as far as one line has room. */
  note?: string;
}

/** "Ripe, seen 2 days ago". It has a colour only while it is worth acting on. */
export function SightingLine({
  sighting,
  variant = "strong",
  isMuted,
  note,
}: SightingLineProps): ReactNode {
  const { icon, color } = VISIT_LOOKS[sighting.state];
  const ink = markedStateOf({ lastVisit: sighting }, new Date()) && !isMuted ? color : "softInk";
  return (
    <Row gap={4}>
      <Icon name={icon} size={14} color={ink} />
      <AppText
        variant={variant}
        color={ink}
        numberOfLines={note ? 1 : undefined}
        style={styles.words}
      >
        {formatSighting(sighting)}
        {note && <AppText variant="secondary" color="softInk">{` · ${note}`}</AppText>}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flexShrink: 1 } });
