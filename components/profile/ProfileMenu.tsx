import { router, type Href } from "expo-router";
import type { ReactNode } from "react";
import { countOf } from "@/core/text";
import { useOutboxItems } from "@/hooks/outbox/use-outbox";
import { useUser } from "@/hooks/use-user";
import { MenuGroup } from "../ui/MenuGroup";
import { MenuRow, type MenuRowProps } from "../ui/MenuRow";
import { Pill } from "../ui/Pill";

function MenuLink({ href, ...row }: MenuRowProps & { href: Href }): ReactNode {
  return <MenuRow {...row} onPress={() => router.push(href)} />;
}

export function ProfileMenu(): ReactNode {
  const user = useUser();
  const unsent = useOutboxItems().length;
  return (
    <>
      {user && (
        <MenuGroup>
          <MenuLink href="/collections" icon="bookmark-outline" title="Collections" />
          <MenuLink href="/watch-zones" icon="radio-outline" title="Watch zones" />
          <MenuLink href="/reminders" icon="notifications-outline" title="Reminders" />
          <MenuLink
            href="/outbox"
            icon="cloud-upload-outline"
            title="Outbox"
            trailing={
              unsent > 0 ? <Pill label={countOf(unsent, "item")} tone="caution" /> : undefined
            }
          />
        </MenuGroup>
      )}
      <MenuGroup>
        {user && <MenuLink href="/shop" icon="storefront-outline" title="Shop" />}
        {user && (
          <MenuLink
            href="/upgrade"
            icon="sparkles-outline"
            title={user.isPremium ? "Your Premium" : "Upgrade"}
          />
        )}
        {user?.isAdmin && (
          <MenuLink href="/review" icon="shield-checkmark-outline" title="Review reports" />
        )}
        <MenuLink href="/settings" icon="settings-outline" title="Settings" />
      </MenuGroup>
    </>
  );
}
