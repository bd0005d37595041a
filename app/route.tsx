import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { SharedRouteScreen } from "@/components/sharedRoutes/SharedRouteScreen";

export default function RouteScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  return <SharedRouteScreen id={id} />;
}
