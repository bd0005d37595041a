import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { SpotDetailScreen } from "@/components/spotDetail/SpotDetailScreen";

export default function SpotRoute({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  return <SpotDetailScreen id={id} />;
}
