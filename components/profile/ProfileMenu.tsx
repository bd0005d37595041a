import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { t } from "@/core/i18n";
import { useUnreadCount, useWaitingCounts } from "@/hooks/inbox/use-badge-counts";
import { useOutboxItems } from "@/hooks/outbox/use-outbox";
import { useUser } from "@/hooks/use-user";
import { ImportRow } from "../imports/ImportRow";
import { upgradeLabel } from "../premium/upgradeLabel";
import { MenuGroup } from "../ui/MenuGroup";
import { MenuRow } from "../ui/MenuRow";
import { Pill } from "../ui/Pill";

export function ProfileMenu(): ReactNode {
  const navigation = useNavigation();
  const user = useUser();
  const unsent = useOutboxItems().length;
  const unread = useUnreadCount();
  const waiting = useWaitingCounts()?.total;
  return (
    <>
      {user && (
        <MenuGroup>
          <MenuRow
            onPress={() => navigation.navigate("Inbox")}
            icon="file-tray-outline"
            title={t("Inbox")}
            trailing={
              unread ? (
                <Pill label={t("{count, number} new", { count: unread })} tone="berry" />
              ) : undefined
            }
          />
          <MenuRow
            onPress={() => navigation.navigate("Collections")}
            icon="bookmark-outline"
            title={t("Collections")}
          />
          <MenuRow
            onPress={() => navigation.navigate("WatchZones")}
            icon="radio-outline"
            title={t("Watch zones")}
          />
          <MenuRow
            onPress={() => navigation.navigate("Reminders")}
            icon="notifications-outline"
            title={t("Reminders")}
          />
          <ImportRow />
          <MenuRow
            onPress={() => navigation.navigate("KeptAreas")}
            icon="cloud-download-outline"
            title={t("Kept areas")}
          />
          <MenuRow
            onPress={() => navigation.navigate("Outbox")}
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
        {user && (
          <MenuRow
            onPress={() => navigation.navigate("Shop")}
            icon="storefront-outline"
            title={t("Shop")}
          />
        )}
        {user && (
          <MenuRow
            onPress={() => navigation.navigate("Upgrade")}
            icon="sparkles-outline"
            title={user.isPremium ? t("Your Premium") : upgradeLabel()}
          />
        )}
        {user?.isAdmin && (
          <MenuRow
            onPress={() => navigation.navigate("Review")}
            icon="shield-checkmark-outline"
            title={t("Review")}
            trailing={
              waiting ? (
                <Pill label={t("{count, number} waiting", { count: waiting })} tone="berry" />
              ) : undefined
            }
          />
        )}
        <MenuRow
          onPress={() => navigation.navigate("Settings")}
          icon="settings-outline"
          title={t("Settings")}
        />
      </MenuGroup>
    </>
  );
}
