import type { RouteVisibility } from "@/core/api/routes";
import { t } from "@/core/i18n";
import type { IconName } from "../ui/Icon";

interface AudienceLook {
  label: string;
  icon: IconName;
  who: string;
  /** The button that makes it so. */
  action: string;
}

export const audienceLooks = (): Record<RouteVisibility, AudienceLook> => ({
  private: {
    label: t("Private"),
    icon: "lock-closed-outline",
    who: t("Only you"),
    action: t("Keep it private"),
  },
  link: {
    label: t("Link"),
    icon: "link-outline",
    who: t("Anyone with the link"),
    action: t("Share the link"),
  },
  group: {
    label: t("Group"),
    icon: "people-outline",
    who: t("The group's members"),
    action: t("Share with the group"),
  },
});
