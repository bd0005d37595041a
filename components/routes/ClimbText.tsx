import type { ReactNode } from "react";
import { t } from "@/core/i18n";
import { useHeightFormat } from "@/hooks/use-distance-format";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Row";

interface ClimbTextProps {
  direction: "up" | "down";
  heightM: number;
}

/** An arrow and "240 m". */
export function ClimbText({ direction, heightM }: ClimbTextProps): ReactNode {
  const height = useHeightFormat()(heightM);
  const label =
    direction === "up" ? t("{height} uphill", { height }) : t("{height} downhill", { height });
  return (
    <Row gap={1} accessible role="img" aria-label={label}>
      <Icon name={direction === "up" ? "arrow-up" : "arrow-down"} size={13} color="softInk" />
      <AppText variant="secondary" color="softInk">
        {height}
      </AppText>
    </Row>
  );
}
