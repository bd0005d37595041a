import type { ReactNode } from "react";
import { Screen } from "@/components/ui/Screen";

export default function RoutesTab(): ReactNode {
  return <Screen title="Routes">{null}</Screen>;
}
