import type { Forager } from "@/core/api/foragers";
import { t } from "@/core/i18n";
import type { MenuAction } from "../ui/MenuSheet";

/** What a menu offers against something that another person wrote. */
export function objectionActions(
  author: Forager | null,
  report: () => void,
  block: (author: Forager) => void,
): (MenuAction | false)[] {
  return [
    { icon: "flag-outline", title: t("Report"), onPress: report },
    author !== null && {
      icon: "ban-outline",
      title: t("Block @{handle}", { handle: author.handle }),
      onPress: () => block(author),
    },
  ];
}
