import { z } from "zod";
import { RANKS } from "../snackberries";
import { idField } from "./fields";

/** A user as anyone may see them, beside a spot, a comment or a score. */
export const foragerSchema = z
  .object({
    id: idField,
    handle: z.string(),
    rank: z.enum(RANKS),
    avatarFrameId: z.string().nullable(),
    titleId: z.string().nullable(),
    badgeIds: z.array(z.string()),
  })
  .meta({ id: "Forager" });

export type Forager = z.output<typeof foragerSchema>;
