import { router } from "expo-router";
import type { ReactNode } from "react";
import { useIsOffline } from "@/hooks/use-is-offline";
import { openServerPage } from "@/lib/navigation";
import { MenuGroup } from "../ui/MenuGroup";
import { MenuRow } from "../ui/MenuRow";

const PAGES = [
  { path: "/terms", title: "Terms of use", icon: "document-text-outline" },
  { path: "/privacy", title: "Privacy", icon: "shield-outline" },
  { path: "/contact", title: "Contact", icon: "mail-outline" },
] as const;

export function AboutRows(): ReactNode {
  const isOffline = useIsOffline();
  return (
    <MenuGroup title="About">
      <MenuRow
        icon="library-outline"
        title="Data credits"
        onPress={() => router.push("/credits")}
      />
      {PAGES.map(({ path, ...row }) => (
        <MenuRow key={path} {...row} disabled={isOffline} onPress={() => openServerPage(path)} />
      ))}
    </MenuGroup>
  );
}
