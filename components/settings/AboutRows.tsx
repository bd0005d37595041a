import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { t } from "@/core/i18n";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useServerInfo } from "@/hooks/use-server-info";
import { openServerPage } from "@/lib/serverPages";
import { MenuGroup } from "../ui/MenuGroup";
import { MenuRow } from "../ui/MenuRow";

const pages = () =>
  [
    { path: "/terms", title: t("Terms of use"), icon: "document-text-outline" },
    { path: "/privacy", title: t("Privacy"), icon: "shield-outline" },
    { path: "/contact", title: t("Contact"), icon: "mail-outline" },
  ] as const;

export function AboutRows(): ReactNode {
  const navigation = useNavigation();
  const name = useServerInfo()?.operatorName;
  const isOffline = useIsOffline();
  return (
    <MenuGroup title={t("About")}>
      {name && <MenuRow icon="leaf-outline" title={name} subtitle={t("Runs this map")} />}
      <MenuRow
        icon="library-outline"
        title={t("Data credits")}
        onPress={() => navigation.navigate("Credits")}
      />
      {pages().map(({ path, ...row }) => (
        <MenuRow key={path} {...row} disabled={isOffline} onPress={() => openServerPage(path)} />
      ))}
    </MenuGroup>
  );
}
