import type { ReactNode } from "react";
import Snackberry from "@/assets/snackberry.svg";
import { formatNumber, t } from "@/core/i18n";
import { textStyles } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import { Row } from "../ui/Row";

interface SnackberriesProps {
  amount: number;
  variant?: "label" | "panelTitle" | "screenTitle";
}

export function Snackberries({ amount, variant = "label" }: SnackberriesProps): ReactNode {
  const size = textStyles[variant].fontSize;
  return (
    <Row
      accessible
      role="img"
      aria-label={t("{count, plural, one {# Snackberry} other {# Snackberries}}", {
        count: amount,
      })}
      gap={size / 4}
    >
      <Snackberry width={size} height={size} />
      <AppText variant={variant} color="berry">
        {formatNumber(amount)}
      </AppText>
    </Row>
  );
}
