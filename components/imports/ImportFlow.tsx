import type { ReactNode } from "react";
import { MAX_IMPORT_MEGABYTES } from "@/core/api/imports";
import { t } from "@/core/i18n";
import { useListChoice } from "@/hooks/imports/use-list-choice";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useIsForager } from "@/hooks/use-user";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { ForagersOnly } from "../ui/ForagersOnly";
import { MenuGroup } from "../ui/MenuGroup";
import { MenuRow } from "../ui/MenuRow";
import { Notice } from "../ui/Notice";
import { Screen } from "../ui/Screen";
import { ImportPreview } from "./ImportPreview";
import { PastImports } from "./PastImports";

export function ImportFlow(): ReactNode {
  const { list, isReading, failure, choose, clear } = useListChoice();
  const isForager = useIsForager();
  const isOffline = useIsOffline();
  if (list) return <ImportPreview list={list} onClose={clear} />;

  const pitch = t(
    "Bring the finds that you keep elsewhere. You see them on a map before anything is saved.",
  );
  const footer = (
    <>
      {failure && <Notice tone="error" icon="alert-circle-outline" text={failure} />}
      <Button
        label={t("Choose a file")}
        icon="document-outline"
        isBusy={isReading}
        disabled={isOffline}
        onPress={choose}
      />
    </>
  );
  return (
    <Screen title={t("Import my spots")} footer={isForager && footer}>
      <ForagersOnly icon="enter-outline" title={t("Bring your list")} message={pitch}>
        <AppText color="softInk">{pitch}</AppText>
        <MenuGroup title={t("Files of up to {megabytes} MB", { megabytes: MAX_IMPORT_MEGABYTES })}>
          <MenuRow
            icon="grid-outline"
            title={t("A spreadsheet")}
            subtitle={t("Excel or CSV, with columns for the plant, latitude and longitude")}
          />
          <MenuRow
            icon="map-outline"
            title={t("Another map")}
            subtitle={t("KML, KMZ or GeoJSON, as from Google My Maps or Plumward")}
          />
          <MenuRow
            icon="trail-sign-outline"
            title={t("Waypoints")}
            subtitle={t("GPX, from a hiking app or a GPS device")}
          />
        </MenuGroup>
        <PastImports />
      </ForagersOnly>
    </Screen>
  );
}
