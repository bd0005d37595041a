import type { ReactNode } from "react";
import { Screen } from "@/components/ui/Screen";

export default function MapTab(): ReactNode {
  return <Screen title="Map">{null}</Screen>;
}
