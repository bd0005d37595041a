import { Refusal } from "@/core/api/errors";

/** Why a file cannot be read, in words for whoever brought it. */
export class ListFault extends Refusal {
  constructor(
    message: string,
    /** The options of the command that would help. A member has none. */
    readonly commandAdvice?: string,
    code: "invalid" | "too_large" = "invalid",
  ) {
    super(code, message);
  }
}

export function tooLarge(message: string): ListFault {
  return new ListFault(message, undefined, "too_large");
}

/** For whatever a format's library throws. */
export function asListFault(thrown: unknown, message: string): ListFault {
  return thrown instanceof ListFault ? thrown : new ListFault(message);
}
