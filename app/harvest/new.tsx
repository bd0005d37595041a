import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { NewHarvest, NewHarvestAtSpot } from "@/components/harvests/NewHarvest";

export default function NewHarvestScreen({
  route,
}: StaticScreenProps<{ spotId?: string; date?: string } | undefined>): ReactNode {
  const { spotId, date } = route.params ?? {};
  return spotId ? <NewHarvestAtSpot key={spotId} spotId={spotId} /> : <NewHarvest date={date} />;
}
