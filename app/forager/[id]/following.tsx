import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { FollowsScreen } from "@/components/foragers/FollowsScreen";

export default function FollowingScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <FollowsScreen foragerId={id} list="following" />;
}
