import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { CollectionDetail } from "@/components/collections/CollectionDetail";

export default function CollectionScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  return <CollectionDetail id={id} />;
}
