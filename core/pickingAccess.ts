import { t, type Words } from "./i18n";

/** Whether one may pick at a spot. */
export const PICKING_ACCESSES = ["public", "overhanging", "permitted", "ask", "unknown"] as const;
export type PickingAccess = (typeof PICKING_ACCESSES)[number];

const LABELS: Record<PickingAccess, Words> = {
  public: () => t("Public ground"),
  overhanging: () => t("Overhangs a path"),
  permitted: () => t("Owner permits"),
  ask: () => t("Ask first"),
  unknown: () => t("Not known"),
};

const ADVICE: Record<PickingAccess, Words> = {
  public: () => t("It stands on public ground. Local rules may limit how much you take."),
  overhanging: () =>
    t(
      "It stands on private ground and hangs over a path. In some places that fruit is still the owner's.",
    ),
  permitted: () => t("It stands on private ground, and the owner lets people pick."),
  ask: () => t("It stands on private ground. Ask the owner before you pick."),
  unknown: () => t("Nobody has said whether you may pick here."),
};

export function accessLabel(access: PickingAccess): string {
  return LABELS[access]();
}

export function accessAdvice(access: PickingAccess): string {
  return ADVICE[access]();
}
