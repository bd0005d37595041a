import Slider from "@react-native-community/slider";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ZONE_RADIUS_M } from "@/core/api/zones";
import { t } from "@/core/i18n";
import { useDistanceFormat } from "@/hooks/use-distance-format";
import { useColors } from "@/lib/theme/theme";
import { TOUCH_SIZE } from "@/lib/theme/tokens";
import { Field } from "../ui/Field";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Row";

const STEP_M = 500;

export function RadiusSlider({
  radiusM,
  onChange,
}: {
  radiusM: number;
  onChange: (radiusM: number) => void;
}): ReactNode {
  const colors = useColors();
  const radius = useDistanceFormat()(radiusM);
  const { min, max } = ZONE_RADIUS_M;
  return (
    <Field label={t("Radius")} summary={radius}>
      <Row gap={12}>
        <IconButton
          icon="remove"
          label={t("Smaller radius")}
          look="tinted"
          disabled={radiusM <= min}
          onPress={() => onChange(Math.max(min, radiusM - STEP_M))}
        />
        <Slider
          aria-label={t("Radius")}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={radiusM}
          aria-valuetext={radius}
          minimumValue={min}
          maximumValue={max}
          step={STEP_M}
          value={radiusM}
          onValueChange={(value) => onChange(Math.round(value))}
          minimumTrackTintColor={colors.action}
          maximumTrackTintColor={colors.muted}
          thumbTintColor={colors.action}
          style={styles.slider}
        />
        <IconButton
          icon="add"
          label={t("Larger radius")}
          look="tinted"
          disabled={radiusM >= max}
          onPress={() => onChange(Math.min(max, radiusM + STEP_M))}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: TOUCH_SIZE } });
