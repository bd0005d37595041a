import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { EditSpot } from "@/components/spotForm/EditSpot";

export default function EditSpotScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  return <EditSpot key={id} id={id} />;
}
