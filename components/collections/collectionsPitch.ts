import { t } from "@/core/i18n";

export const collectionsPitch = () =>
  ({
    icon: "bookmark-outline",
    title: t("Keep your best spots together"),
    message: t("A collection is a named list of spots, for yourself or to show on your profile."),
  }) as const;
