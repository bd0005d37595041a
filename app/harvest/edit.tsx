import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { EditHarvest } from "@/components/harvests/EditHarvest";

export default function EditHarvestScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  return <EditHarvest key={id} id={id} />;
}
