import type { ReactNode } from "react";
import { t } from "@/core/i18n";
import { useThemeChoice } from "@/lib/theme/themeChoice";
import { Card } from "../ui/Card";
import { Field } from "../ui/Field";
import { SegmentedControl } from "../ui/SegmentedControl";

export function ThemeChoice(): ReactNode {
  const { choice } = useThemeChoice();
  const segments = [
    { value: "system", label: t("System") },
    { value: "light", label: t("Light") },
    { value: "dark", label: t("Dark") },
  ] as const;
  return (
    <Card>
      <Field label={t("Theme")}>
        <SegmentedControl
          label={t("Theme")}
          segments={segments}
          value={choice}
          onChange={(chosen) => useThemeChoice.setState({ choice: chosen })}
        />
      </Field>
    </Card>
  );
}
