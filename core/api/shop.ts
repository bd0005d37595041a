import { z } from "zod";
import { COSMETIC_KINDS } from "../cosmetics";
import { userSchema } from "./account";
import type { Endpoints } from "./endpoint";
import { pageOf } from "./paging";

const shopItemSchema = z
  .object({
    id: z.string(),
    kind: z.enum(COSMETIC_KINDS),
    name: z.string(),
    price: z.int(),
    exclusive: z.boolean(),
    isOwned: z.boolean(),
  })
  .meta({ id: "Cosmetic" });

export type ShopItem = z.output<typeof shopItemSchema>;

const cosmeticParams = z.object({ id: z.string() });

export const shopApi = {
  listCosmetics: {
    method: "get",
    path: "/cosmetics",
    summary: "Everything in the shop, on one page",
    access: "forager",
    response: pageOf(shopItemSchema),
  },
  buyCosmetic: {
    method: "post",
    path: "/cosmetics/:id/buy",
    summary: "Buy with Snackberries. Buying again charges nothing",
    access: "forager",
    params: cosmeticParams,
    response: userSchema,
  },
  equipCosmetic: {
    method: "put",
    path: "/cosmetics/:id/equipped",
    summary: "Wear an owned cosmetic. A frame or title replaces the one being worn",
    access: "forager",
    params: cosmeticParams,
    response: userSchema,
  },
  unequipCosmetic: {
    method: "delete",
    path: "/cosmetics/:id/equipped",
    summary: "Take a cosmetic off",
    access: "forager",
    params: cosmeticParams,
    response: userSchema,
  },
} as const satisfies Endpoints;
