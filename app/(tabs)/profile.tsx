import type { ReactNode } from "react";
import { Screen } from "@/components/ui/Screen";

export default function ProfileTab(): ReactNode {
  return <Screen title="Profile">{null}</Screen>;
}
