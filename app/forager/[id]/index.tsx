import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ForagerProfile } from "@/components/profile/ForagerProfile";

export default function ForagerScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ForagerProfile id={id} />;
}
