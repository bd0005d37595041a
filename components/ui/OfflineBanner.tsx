import { useRoute } from "@react-navigation/native";
import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { t } from "@/core/i18n";
import { useOutboxItems } from "@/hooks/outbox/use-outbox";
import { useIsOffline } from "@/hooks/use-is-offline";
import { refusedMessage } from "@/lib/edits/editMessages";
import { navigationRef } from "@/lib/navigation";
import { openServerPage } from "@/lib/serverPages";
import { useSession } from "@/lib/session/sessionStore";
import { Notice } from "./Notice";

function openOutbox(): void {
  navigationRef.navigate("Outbox");
}

interface OfflineBannerProps {
  /** What being offline means on this screen. */
  note?: string;
  style?: StyleProp<ViewStyle>;
}

/** Says that the app is offline or, once it is not, what the server refuses: the account, or something queued. */
export function OfflineBanner({ note, style }: OfflineBannerProps): ReactNode {
  const isOffline = useIsOffline();
  const isSuspended = useSession(({ user }) => user?.isSuspended);
  const items = useOutboxItems();
  const leadsToOutbox = useRoute().name !== "Outbox" && items.length > 0;
  const refusedCount = items.filter(({ refusal }) => refusal).length;

  if (isOffline) {
    const action = leadsToOutbox
      ? { label: t("{count} in Outbox", { count: items.length }), onPress: openOutbox }
      : undefined;
    return (
      <Notice
        text={t("Offline")}
        note={note}
        icon="cloud-offline-outline"
        isBold
        action={action}
        style={style}
      />
    );
  }
  if (isSuspended) {
    return (
      <Notice
        text={t("Your account is suspended. You can only browse public spots.")}
        icon="ban-outline"
        tone="error"
        action={{ label: t("Contact"), onPress: () => openServerPage("/contact") }}
        style={style}
      />
    );
  }
  if (!leadsToOutbox || refusedCount === 0) return null;
  return (
    <Notice
      text={refusedMessage(refusedCount)}
      icon="alert-circle-outline"
      tone="error"
      isBold
      action={{ label: t("Open Outbox"), onPress: openOutbox }}
      style={style}
    />
  );
}
