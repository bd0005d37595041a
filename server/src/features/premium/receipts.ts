import { eq } from "drizzle-orm";
import { fieldRefusal, Refusal } from "@/core/api/errors";
import { idField } from "@/core/api/fields";
import { storeLabel, type Receipt } from "@/core/api/subscription";
import { t } from "@/core/i18n";
import type { Context } from "../../context";
import { users } from "../../db/tables/users";
import { countAttempt } from "../../policy/attempts";
import type { Store } from "./stores/store";
import { belongsToAnother, recordPurchase } from "./subscriptionRecords";

const RECEIPTS_PER_HOUR = 30;

export async function redeemReceipt(
  context: Context,
  store: Store | null,
  userId: string,
  { store: storeName, receipt }: Receipt,
): Promise<void> {
  const { db, now, log, settings } = context;
  const label = storeLabel(storeName);
  if (!store)
    throw new Refusal(
      "forbidden",
      t("This server takes no subscriptions from {label}.", { label }),
    );
  const tries = RECEIPTS_PER_HOUR * settings.RATE_LIMIT_FACTOR;
  await countAttempt(
    db,
    {
      key: `receipt:${userId}`,
      tries,
      message: t("Too many receipts were sent. Try again in an hour."),
    },
    now(),
  );

  const providerRef = store.refOf(receipt);
  const purchase =
    providerRef &&
    (await store.findPurchase(providerRef).catch((err: unknown) => {
      log.error({ err }, "A store could not be asked about a receipt");
      throw new Refusal(
        "unavailable",
        t("We couldn't reach {label}. Try again in a moment.", { label }),
      );
    }));
  if (!purchase)
    throw fieldRefusal("receipt", t("That purchase is not known to {label}.", { label }));

  // A deleted account's purchase may be restored to a new one.
  const buyerId = idField.safeParse(purchase.accountRef).data;
  if (buyerId && buyerId !== userId && (await db.$count(users, eq(users.id, buyerId))))
    throw belongsToAnother();

  await recordPurchase(context, userId, storeName, purchase);
  if (!purchase.isEntitled || purchase.expiresAt <= now())
    throw fieldRefusal("receipt", t("That subscription is no longer paid for."));
}
