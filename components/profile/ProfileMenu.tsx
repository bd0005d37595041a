import { router, type Href } from "expo-router";
import type { ReactNode } from "react";
import { t } from "@/core/i18n";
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
          <MenuLink href="/collections" icon="bookmark-outline" title={t("Collections")} />
          <MenuLink href="/watch-zones" icon="radio-outline" title={t("Watch zones")} />
          <MenuLink href="/reminders" icon="notifications-outline" title={t("Reminders")} />
          <MenuLink
            href="/outbox"
            icon="cloud-upload-outline"
            title={t("Outbox")}
            trailing={
              unsent > 0 ? (
                <Pill
                  label={t("{count, plural, one {# item} other {# items}}", { count: unsent })}
                  tone="caution"
                />
              ) : undefined
            }
          />
        </MenuGroup>
      )}
      <MenuGroup>
        {user && <MenuLink href="/shop" icon="storefront-outline" title={t("Shop")} />}
        {user && (
          <MenuLink
            href="/upgrade"
            icon="sparkles-outline"
            title={user.isPremium ? t("Your Premium") : t("Upgrade")}
          />
        )}
        {user?.isAdmin && (
          <MenuLink href="/review" icon="shield-checkmark-outline" title={t("Review reports")} />
        )}
        <MenuLink href="/settings" icon="settings-outline" title={t("Settings")} />
      </MenuGroup>
    </>
  );
}
