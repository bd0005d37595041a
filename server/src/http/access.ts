import type { Access } from "@/core/api/endpoint";
import { Refusal } from "@/core/api/errors";
import type { Viewer } from "./route";

/** Refuses a caller who lacks the access. One with no handle, or suspended, reads as a guest. */
export function admit(viewer: Viewer | null, access: Access): Viewer | null {
  if (access === "guest") return viewer?.hasHandle && !viewer.isSuspended ? viewer : null;
  if (!viewer) throw new Refusal("not_signed_in", "Sign in to do that.");
  if (access === "account") return viewer;
  if (!viewer.hasHandle) throw new Refusal("handle_required", "Choose a handle first.");
  if (viewer.isSuspended) throw new Refusal("forbidden", "This account has been suspended.");
  if (access === "admin" && !viewer.isAdmin)
    throw new Refusal("forbidden", "Only an admin can do that.");
  return viewer;
}
