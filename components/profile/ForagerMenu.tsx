import { useState, type ReactNode } from "react";
import type { Profile } from "@/core/api/profiles";
import { t } from "@/core/i18n";
import { useBlock } from "@/hooks/foragers/use-block";
import { useIsOffline } from "@/hooks/use-is-offline";
import { ReportSheet } from "../moderation/ReportSheet";
import { IconButton } from "../ui/IconButton";
import { MenuSheet } from "../ui/MenuSheet";

export function ForagerMenu({ profile }: { profile: Profile }): ReactNode {
  const [openSheet, setOpenSheet] = useState<"menu" | "report" | null>(null);
  const disabled = useIsOffline();
  const block = useBlock();
  const close = (): void => setOpenSheet(null);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t("More")}
        color="onBand"
        onPress={() => setOpenSheet("menu")}
      />
      <MenuSheet
        title={`@${profile.handle}`}
        isOpen={openSheet === "menu"}
        onClose={close}
        actions={[
          {
            icon: "flag-outline",
            title: t("Report"),
            disabled,
            onPress: () => setOpenSheet("report"),
          },
          !profile.blockedByMe && {
            icon: "ban-outline",
            title: t("Block"),
            isDestructive: true,
            disabled,
            onPress: () => block(profile),
          },
        ]}
      />
      <ReportSheet kind="user" id={profile.id} isOpen={openSheet === "report"} onClose={close} />
    </>
  );
}
