import type { Access } from "@/core/api/endpoint";
import { Refusal } from "@/core/api/errors";
import { t } from "@/core/i18n";
import type { Viewer } from "./route";

/** Refuses a caller who lacks the access. One with no handle, or suspended, reads as a guest. */
export function admit(viewer: Viewer | null, access: Access): Viewer | null {
  if (access === "guest") return viewer?.hasHandle && !viewer.isSuspended ? viewer : null;
  if (!viewer) throw new Refusal("not_signed_in", t("Sign in to do that."));
  if (access === "account") return viewer;
  if (!viewer.hasHandle) throw new Refusal("handle_required", t("Choose a handle first."));
  if (viewer.isSuspended) throw new Refusal("forbidden", t("This account has been suspended."));
  if (access === "admin" && !viewer.isAdmin)
    throw new Refusal("forbidden", t("Only an admin can do that."));
  return viewer;
}
