import type { ReactNode } from "react";
import { Screen } from "@/components/ui/Screen";

export default function CommunityTab(): ReactNode {
  return <Screen title="Community">{null}</Screen>;
}
