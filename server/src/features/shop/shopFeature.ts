import type { User } from "@/core/api/account";
import { shopApi } from "@/core/api/shop";
import type { StockedCosmetic } from "@/core/cosmetics";
import type { Context } from "../../context";
import type { Feature } from "../../http/feature";
import { route, type Viewer } from "../../http/route";
import { withUserLock, type UserLock } from "../../policy/userLock";
import { getUser } from "../account/accountQueries";
import {
  buyCosmetic,
  equipCosmetic,
  getCosmetic,
  listCosmetics,
  unequipCosmetic,
} from "./shopRules";

export function shopFeature(context: Context): Feature {
  const changeUser =
    (change: (lock: UserLock, cosmetic: StockedCosmetic) => Promise<void>) =>
    async ({ viewer, params }: { viewer: Viewer; params: { id: string } }): Promise<User> => {
      await withUserLock(context, viewer.id, (lock) => change(lock, getCosmetic(params.id)));
      return getUser(context, viewer);
    };
  return {
    routes: [
      route(shopApi.listCosmetics, ({ viewerId }) => listCosmetics(context.db, viewerId)),
      route(shopApi.buyCosmetic, changeUser(buyCosmetic)),
      route(shopApi.equipCosmetic, changeUser(equipCosmetic)),
      route(shopApi.unequipCosmetic, changeUser(unequipCosmetic)),
    ],
  };
}
