import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { CorrectSpot } from "@/components/corrections/CorrectSpot";

export default function CorrectSpotScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  return <CorrectSpot key={route.params.id} id={route.params.id} />;
}
