import type { z } from "zod";
import type { Endpoint, InputOf, ResponseOf } from "@/core/api/endpoint";
import type { Forager } from "@/core/api/foragers";
import type { Pay, Spot } from "@/core/api/spots";
import type { Words } from "@/core/i18n";
import type { WriteEndpoint } from "../api/staleReads";
import type { Queued, Write } from "../outbox/outboxItem";
import type { ShownSpot } from "../spots/spotShapes";
import type { PhotoFiles } from "../storage/photoFilesTypes";

export interface Receipt extends Partial<Pay> {
  /** The spot as the edit left it. */
  spot?: Spot;
}

/** Calls the server as the account whose edit it is. */
export type Transport = <E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
) => Promise<ResponseOf<E>>;

/** All that is particular to one kind of queued edit. `editKinds.ts` lists the kinds. */
export interface EditKind<Edit extends Write> {
  /** What devices have stored, so it is not the API's, and a new field has to be optional. */
  schema: z.ZodType<Edit>;
  /** The write whose rule in `staleReads.ts` says what to read again. */
  endpoint: WriteEndpoint;
  /** Its Snackberries, short of the day's cap. A repeat of what is `isPaidOnce` earns none. */
  grant?: { amount: number; isPaidOnce?: boolean };
  /** It has a file in `photoUris`, goes after all other edits, and syncs without a toast. */
  isPhoto?: boolean;

  /** The id of the spot or other edit that must have reached the server first. */
  needs?(edit: Edit): string | null;
  /** What stays when that is discarded. Without this, nothing does. */
  orphaned?(edit: Edit): Edit;
  replaces?(edit: Edit, earlier: Edit): boolean;

  /** Each of its calls must be safe to repeat. */
  send(item: Queued<Edit>, call: Transport, photoFiles: PhotoFiles): Promise<Receipt>;
  /** Takes back a discarded edit, which may have arrived unheard. */
  withdraw?(edit: Edit, call: Transport): Promise<unknown>;

  /** How the spot in its `body.spotId`, or else its `body.id`, shows while it is queued. */
  overlay?(item: Queued<Edit>, spot: ShownSpot | undefined, author: Forager): ShownSpot | undefined;
  describe(edit: Edit): { title: string; detail: string };
  words: {
    saved: Words;
    waiting: Words;
    synced(count: number): string;
    discard: Words;
    askToDiscard: Words;
  };
}
