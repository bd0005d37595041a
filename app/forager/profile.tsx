import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ForagerProfile } from "@/components/profile/ForagerProfile";

export default function ForagerScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  return <ForagerProfile id={id} />;
}
