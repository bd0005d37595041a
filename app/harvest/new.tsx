import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { NewHarvest, NewHarvestAtSpot } from "@/components/harvests/NewHarvest";

export default function NewHarvestScreen(): ReactNode {
  const { spotId, date } = useLocalSearchParams<{ spotId?: string; date?: string }>();
  return spotId ? <NewHarvestAtSpot key={spotId} spotId={spotId} /> : <NewHarvest date={date} />;
}
