import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { EditHarvest } from "@/components/harvests/EditHarvest";

export default function EditHarvestScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditHarvest key={id} id={id} />;
}
