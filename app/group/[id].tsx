import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { GroupScreen } from "@/components/groups/GroupScreen";

export default function GroupRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <GroupScreen id={id} />;
}
