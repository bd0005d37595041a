import type { ReactNode } from "react";
import { t } from "@/core/i18n";
import { Pill } from "../ui/Pill";

export function PoisonousPill(): ReactNode {
  return <Pill label={t("Poisonous")} tone="error" icon="skull" />;
}
