import type { ReactNode } from "react";
import type { RouteVisibility } from "@/core/api/routes";
import { Pill } from "../ui/Pill";
import { audienceLooks } from "./audienceLooks";

export function SharingPill({ visibility }: { visibility: RouteVisibility }): ReactNode {
  const { who, icon } = audienceLooks()[visibility];
  return <Pill label={who} icon={icon} />;
}
