import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { cosmeticName, findCosmetic } from "@/core/cosmetics";
import { AppText } from "../ui/AppText";
import { Row } from "../ui/Row";
import { CosmeticArt } from "./CosmeticArt";

export function WornTitle({
  titleId,
  isLarge,
}: {
  titleId: string | null;
  isLarge?: boolean;
}): ReactNode {
  const title = findCosmetic(titleId);
  if (!title) return null;
  return (
    <Row gap={4}>
      <CosmeticArt id={title.id} size={isLarge ? 20 : 14} />
      <AppText variant={isLarge ? "control" : "pill"} color="berry" style={styles.name}>
        {cosmeticName(title)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
