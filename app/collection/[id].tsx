import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { CollectionDetail } from "@/components/collections/CollectionDetail";

export default function CollectionScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CollectionDetail id={id} />;
}
