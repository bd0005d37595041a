import { pushAlert } from "@/core/alerts";
import type { InboxItem, InboxKind } from "@/core/api/inbox";
import { t } from "@/core/i18n";
import { spotTitle } from "@/core/snacks";
import { formatStart } from "../format/dates";

/** `who` is a handle with its @, and `what` the title of a spot. */
type Names = Record<"who" | "what", string>;

interface KindLook {
  icon: string;
  headline(names: Names, item: InboxItem): string;
  /** The screen that a tap opens, where that is not the item's spot. */
  path?(item: InboxItem): string | null;
}

const KINDS = {
  comment: {
    icon: "chatbubble",
    headline: (names) => t("{who} commented on your {what} spot", names),
  },
  reply: {
    icon: "chatbubbles",
    headline: (names) => t("{who} also commented on the {what} spot", names),
  },
  like: { icon: "heart", headline: (names) => t("{who} likes your {what} spot", names) },
  rating: { icon: "star", headline: (names) => t("Someone rated your {what} spot", names) },
  visit: { icon: "footsteps", headline: (names) => t("Someone visited your {what} spot", names) },
  correction: {
    icon: "build",
    headline: (names) => t("{who} proposed a correction to your {what} spot", names),
  },
  correction_accepted: {
    icon: "checkmark",
    headline: (names) => t("Your correction to the {what} spot was accepted", names),
  },
  correction_declined: {
    icon: "remove",
    headline: (names) => t("Your correction to the {what} spot was declined", names),
  },
  corrected_by_admin: {
    icon: "shield-checkmark",
    headline: (names) => t("An admin corrected your {what} spot", names),
  },
  follow: {
    icon: "person-add",
    headline: (names) => t("{who} now follows you", names),
    path: ({ forager }) => forager && `/forager/${forager.id}`,
  },
  zone_alert: {
    icon: "radio",
    headline: (_names, { alert }) => (alert ? t("{title}: {body}", { ...pushAlert(alert) }) : ""),
    path: ({ alert }) => alert && pushAlert(alert).path,
  },
  outing: {
    icon: "trail-sign",
    headline: ({ who }, { outing }) =>
      outing?.startsAt
        ? t("{who} plans the outing “{name}” for {start}", {
            who,
            name: outing.name,
            start: formatStart(outing.startsAt),
          })
        : t("{who} shared the route “{name}” with your group", { who, name: outing?.name }),
    path: ({ outing }) => outing && `/route/${outing.id}`,
  },
} as const satisfies Record<InboxKind, KindLook>;

export interface ItemWords {
  icon: (typeof KINDS)[InboxKind]["icon"];
  headline: string;
  path: string;
}

export function describeItem(item: InboxItem): ItemWords {
  const { forager, spot } = item;
  const look: KindLook = KINDS[item.kind];
  const names = {
    who: forager ? `@${forager.handle}` : t("A former forager"),
    what: spot ? spotTitle(spot) : "",
  };
  return {
    icon: KINDS[item.kind].icon,
    headline: look.headline(names, item),
    path: look.path?.(item) ?? `/spot/${spot?.id}`,
  };
}
