import { and, eq } from "drizzle-orm";
import { notFound, Refusal } from "@/core/api/errors";
import type { Page } from "@/core/api/paging";
import type { ShopItem } from "@/core/api/shop";
import {
  cosmeticName,
  COSMETICS,
  findCosmetic,
  isWorn,
  MAX_WORN_BADGES,
  type Outfit,
  type StockedCosmetic,
} from "@/core/cosmetics";
import { t } from "@/core/i18n";
import type { Db } from "../../db/database";
import { ownerships } from "../../db/tables/ownerships";
import { users } from "../../db/tables/users";
import { spend } from "../../policy/ledger";
import type { UserLock } from "../../policy/userLock";

export async function listCosmetics(db: Db, userId: string): Promise<Page<ShopItem>> {
  const owned = await db.select().from(ownerships).where(eq(ownerships.userId, userId));
  const ownedIds = new Set(owned.map(({ cosmeticId }) => cosmeticId));
  const items = COSMETICS.map((cosmetic) => ({
    ...cosmetic,
    name: cosmeticName(cosmetic),
    isOwned: ownedIds.has(cosmetic.id),
  }));
  return { items, nextCursor: null };
}

export function getCosmetic(id: string): StockedCosmetic {
  const cosmetic = findCosmetic(id);
  if (!cosmetic) throw notFound("item");
  return cosmetic;
}

function refuseIfLocked({ isPremium }: UserLock, cosmetic: StockedCosmetic): void {
  const name = cosmeticName(cosmetic);
  if (cosmetic.exclusive && !isPremium)
    throw new Refusal("forbidden", t("{name} needs Premium.", { name }));
}

async function owns({ tx, user }: UserLock, { id }: StockedCosmetic): Promise<boolean> {
  const ownership = and(eq(ownerships.userId, user.id), eq(ownerships.cosmeticId, id));
  return (await tx.$count(ownerships, ownership)) > 0;
}

async function changeOutfit({ tx, user }: UserLock, changes: Partial<Outfit>): Promise<void> {
  await tx.update(users).set(changes).where(eq(users.id, user.id));
}

export async function buyCosmetic(lock: UserLock, cosmetic: StockedCosmetic): Promise<void> {
  const { tx, user, now } = lock;
  refuseIfLocked(lock, cosmetic);
  if (await owns(lock, cosmetic)) return;
  await spend(lock, cosmetic.price, cosmetic.id);
  await tx.insert(ownerships).values({ userId: user.id, cosmeticId: cosmetic.id, acquiredAt: now });
}

export async function equipCosmetic(lock: UserLock, cosmetic: StockedCosmetic): Promise<void> {
  const { id, kind } = cosmetic;
  const name = cosmeticName(cosmetic);
  const { badgeIds } = lock.user;
  if (isWorn(lock.user, id)) return;
  refuseIfLocked(lock, cosmetic);
  if (!(await owns(lock, cosmetic)))
    throw new Refusal("forbidden", t("Buy {name} first.", { name }));
  if (kind === "badge" && badgeIds.length >= MAX_WORN_BADGES)
    throw new Refusal(
      "conflict",
      t("You can wear {max} badges. Take one off first.", { max: MAX_WORN_BADGES }),
    );

  const changesByKind = {
    frame: { avatarFrameId: id },
    title: { titleId: id },
    badge: { badgeIds: [...badgeIds, id] },
  };
  await changeOutfit(lock, changesByKind[kind]);
}

export function unequipCosmetic(lock: UserLock, { id }: StockedCosmetic): Promise<void> {
  const { avatarFrameId, titleId, badgeIds } = lock.user;
  return changeOutfit(lock, {
    avatarFrameId: avatarFrameId === id ? null : avatarFrameId,
    titleId: titleId === id ? null : titleId,
    badgeIds: badgeIds.filter((worn) => worn !== id),
  });
}
