import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { EditSpot } from "@/components/spotForm/EditSpot";

export default function EditSpotScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditSpot key={id} id={id} />;
}
