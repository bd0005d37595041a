import type { ReactNode } from "react";
import { cosmeticName, findCosmetic } from "@/core/cosmetics";
import { t } from "@/core/i18n";
import { Row } from "../ui/Row";
import { CosmeticArt } from "./CosmeticArt";

export function WornBadges({ badgeIds, size }: { badgeIds: string[]; size: number }): ReactNode {
  const badges = badgeIds.flatMap((id) => findCosmetic(id) ?? []);
  if (badges.length === 0) return null;
  return (
    <Row
      role="img"
      aria-label={badges
        .map((badge) => t("{name} badge", { name: cosmeticName(badge) }))
        .join(", ")}
      gap={size / 6}
    >
      {badges.map(({ id }) => (
        <CosmeticArt key={id} id={id} size={size} />
      ))}
    </Row>
  );
}
