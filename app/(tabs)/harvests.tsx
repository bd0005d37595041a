import type { ReactNode } from "react";
import { Screen } from "@/components/ui/Screen";

export default function HarvestsTab(): ReactNode {
  return <Screen title="Harvests">{null}</Screen>;
}
