import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { FollowsScreen } from "@/components/foragers/FollowsScreen";

export default function FollowersScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  return <FollowsScreen foragerId={id} list="followers" />;
}
