import type { ReactNode } from "react";
import { ImportRow } from "@/components/imports/ImportRow";
import { AboutRows } from "@/components/settings/AboutRows";
import { AccountRows } from "@/components/settings/AccountRows";
import { ExportRows } from "@/components/settings/ExportRows";
import { LanguageChoice } from "@/components/settings/LanguageChoice";
import { NotificationSwitches } from "@/components/settings/NotificationSwitches";
import { ThemeChoice } from "@/components/settings/ThemeChoice";
import { UnitsChoice } from "@/components/settings/UnitsChoice";
import { Screen } from "@/components/ui/Screen";
import { t } from "@/core/i18n";
import { useAccountId, useIsForager } from "@/hooks/use-user";

export default function SettingsScreen(): ReactNode {
  const hasAccount = useAccountId() !== null;
  const isForager = useIsForager();
  return (
    <Screen title={t("Settings")}>
      {isForager && <NotificationSwitches />}
      <UnitsChoice />
      <ThemeChoice />
      <LanguageChoice />
      {isForager && (
        <ExportRows title={t("Your data")}>
          <ImportRow />
        </ExportRows>
      )}
      <AboutRows />
      {hasAccount && <AccountRows />}
    </Screen>
  );
}
