import type { Forager } from "@/core/api/foragers";
import type { MenuAction } from "../ui/MenuSheet";

/** What a menu offers against something that another person wrote. */
export function objectionActions(
  author: Forager | null,
  report: () => void,
  block: (author: Forager) => void,
): (MenuAction | false)[] {
  return [
    { icon: "flag-outline", title: "Report", onPress: report },
    author !== null && {
      icon: "ban-outline",
      title: `Block @${author.handle}`,
      onPress: () => block(author),
    },
  ];
}
