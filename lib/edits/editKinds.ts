import { z } from "zod";
import type { Queued } from "../outbox/outboxItem";
import type { WriteRules } from "../outbox/outboxParts";
import type { EditKind } from "./editKind";
import { harvestEdit } from "./harvestEdit";
import { photoEdit } from "./photoEdit";
import { ratingEdit } from "./ratingEdit";
import { spotEdit } from "./spotEdit";
import { visitEdit } from "./visitEdit";
import { visitPhotoEdit } from "./visitPhotoEdit";

const EDIT_KINDS = {
  spot: spotEdit,
  photo: photoEdit,
  rating: ratingEdit,
  harvest: harvestEdit,
  visit: visitEdit,
  visitPhoto: visitPhotoEdit,
};

export type EditKindName = keyof typeof EDIT_KINDS;
export type Edit = z.output<(typeof EDIT_KINDS)[EditKindName]["schema"]>;
export type QueuedEdit<Name extends EditKindName = EditKindName> = Extract<
  Queued<Edit>,
  { kind: Name }
>;

/** Give its methods only edits of that kind. */
export function kindOf({ kind }: { kind: EditKindName }): EditKind<Edit> {
  return EDIT_KINDS[kind];
}

export function editsOfKind<Name extends EditKindName>(
  items: QueuedEdit[],
  kind: Name,
): QueuedEdit<Name>[] {
  return items.filter((item): item is QueuedEdit<Name> => item.kind === kind);
}

export const EDIT_RULES: WriteRules<Edit> = {
  schema: z.union(Object.values(EDIT_KINDS).map(({ schema }) => schema)),
  needs: (edit) => kindOf(edit).needs?.(edit) ?? null,
  orphaned: (edit) => kindOf(edit).orphaned?.(edit) ?? null,
  replaces: (edit, earlier) =>
    edit.kind === earlier.kind && Boolean(kindOf(edit).replaces?.(edit, earlier)),
  canBeWithdrawn: (edit) => kindOf(edit).withdraw !== undefined,
  isBulky: (edit) => Boolean(kindOf(edit).isPhoto),
};
