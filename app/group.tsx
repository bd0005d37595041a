import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { GroupScreen } from "@/components/groups/GroupScreen";

export default function GroupRoute({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  return <GroupScreen id={id} />;
}
