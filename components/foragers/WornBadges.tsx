import type { ReactNode } from "react";
import { findCosmetic } from "@/core/cosmetics";
import { Row } from "../ui/Row";
import { CosmeticArt } from "./CosmeticArt";

export function WornBadges({ badgeIds, size }: { badgeIds: string[]; size: number }): ReactNode {
  const badges = badgeIds.flatMap((id) => findCosmetic(id) ?? []);
  if (badges.length === 0) return null;
  return (
    <Row
      role="img"
      aria-label={badges.map(({ name }) => `${name} badge`).join(", ")}
      gap={size / 6}
    >
      {badges.map(({ id }) => (
        <CosmeticArt key={id} id={id} size={size} />
      ))}
    </Row>
  );
}
