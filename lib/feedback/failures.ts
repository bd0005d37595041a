import type { FieldValues, Path, UseFormReturn } from "react-hook-form";
import { toApiError } from "../api/apiError";
import { showToast } from "./toast";
import { showUpgradePrompt } from "./upgradePrompt";

/** Shows a failed write: a tier limit as the upgrade prompt, anything else as a toast. */
export function showFailure(error: unknown): void {
  const { message, details } = toApiError(error);
  if (details.limit) showUpgradePrompt(details.limit);
  else showToast(message, "danger");
}

/** Like `showFailure`, but puts the server's field messages under the form's own fields. */
export function showFormFailure<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, "getValues" | "setError">,
  error: unknown,
): void {
  const messages = Object.entries(toApiError(error).details.fields ?? {}).filter(
    ([field]) => field in form.getValues(),
  );
  if (messages.length === 0) showFailure(error);
  for (const [field, message] of messages) form.setError(field as Path<Values>, { message });
}
