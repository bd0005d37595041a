import type { ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { StyleSheet } from "react-native";
import { t } from "@/core/i18n";
import { accessLabel, PICKING_ACCESSES } from "@/core/pickingAccess";
import type { SpotDraft } from "@/lib/spotForm/spotDraft";
import { ACCESS_ICONS } from "../spots/AccessLine";
import { Chip } from "../ui/Chip";
import { Field } from "../ui/Field";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Row";

export function AccessPicker({ control }: { control: Control<SpotDraft> }): ReactNode {
  const { value = "unknown", onChange } = useController({ control, name: "access" }).field;
  return (
    <Field label={t("Right to pick")} summary={t("Optional")}>
      <Row role="radiogroup" aria-label={t("Right to pick")} wraps style={styles.chips}>
        {PICKING_ACCESSES.map((access) => (
          <Chip
            key={access}
            role="radio"
            label={accessLabel(access)}
            leading={<Icon name={ACCESS_ICONS[access]} size={16} color="action" />}
            isChosen={access === value}
            onPress={() => onChange(access)}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
