import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { t } from "@/core/i18n";
import type { TravelMode } from "@/core/travelModes";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Row";
import { travelModeLooks } from "./travelModeLooks";

interface RouteKindProps {
  mode: TravelMode;
  stopCount: number;
  roundTrip?: boolean;
}

/** "Walk · 4 stops · Round trip". */
export function RouteKind({ mode, stopCount, roundTrip }: RouteKindProps): ReactNode {
  const { icon, label } = travelModeLooks()[mode];
  return (
    <Row gap={4}>
      <Icon name={icon} size={14} color="softInk" />
      <AppText variant="secondary" color="softInk" style={styles.words}>
        {label} · {t("{count, plural, one {# stop} other {# stops}}", { count: stopCount })}
        {roundTrip && t(" · Round trip")}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
