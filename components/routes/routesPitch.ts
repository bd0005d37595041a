import { t } from "@/core/i18n";

export const routesPitch = () =>
  ({
    icon: "trail-sign-outline",
    title: t("Pick several spots in one trip"),
    message: t(
      "Choose your stops, and Plumward finds the fastest order on foot, by bike or by car.",
    ),
  }) as const;
