import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { SpotDetailScreen } from "@/components/spotDetail/SpotDetailScreen";

export default function SpotRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SpotDetailScreen id={id} />;
}
