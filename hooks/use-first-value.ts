import { useState } from "react";
import { useAccountId } from "./use-user";

/**
 * The first value that is not undefined, so that a form outlasts changes to what it was opened on.
 * It outlasts an ended sign-in too, but is never handed to another account.
 */
export function useFirstValue<Value extends object>(value: Value | undefined): Value | undefined {
  const accountId = useAccountId();
  const [first, setFirst] = useState<{ value: Value; accountId: string | null }>();
  const isAnothers = Boolean(accountId && first?.accountId && accountId !== first.accountId);
  if (isAnothers) setFirst(undefined);
  else if (!first && value) setFirst({ value, accountId });
  return isAnothers ? undefined : first?.value;
}
