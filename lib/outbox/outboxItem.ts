import { z } from "zod";

/** All that the outbox knows of what it carries. */
export interface Write {
  kind: string;
  body: { id: string };
}

// This is what devices have stored. Anything but an optional field needs a new version.
export const progressSchema = z.object({
  version: z.literal(1),
  /** Orders the queue, which the device's clock cannot be trusted to do. */
  place: z.int(),
  queuedAt: z.string(),
  refusal: z.object({ message: z.string(), limit: z.string().optional() }).nullable(),
  /**
   * The server may have accepted the item and its answer been lost. So an edit is also sent as an
   * edit, and a discarded item stays, unseen, until it has been sent as a deletion.
   */
  revision: z.enum(["edited", "discarded"]).nullable(),
  /** The fields of an edited item's body that were changed. Left out when all were. */
  changedFields: z.array(z.string()).optional(),
});

export type Queued<W extends Write> = W & z.output<typeof progressSchema>;

export function findItem<W extends Write>(items: W[], id: string): W | undefined {
  return items.find(({ body }) => body.id === id);
}

/** With no `fields`, all of the body. */
export function fieldsOf<Body extends object>(body: Body, fields?: string[]): Partial<Body> {
  const entries = Object.entries(body).filter(([field]) => fields?.includes(field) ?? true);
  return Object.fromEntries(entries) as Partial<Body>;
}
