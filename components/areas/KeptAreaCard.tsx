import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { t } from "@/core/i18n";
import { bboxOfTile, tileNamed } from "@/core/tiles";
import { useIsOffline } from "@/hooks/use-is-offline";
import { refreshArea, removeArea, useAreaDownloads } from "@/lib/areas/areaKeeping";
import { areaBytes } from "@/lib/areas/areaLimits";
import { askToConfirm } from "@/lib/feedback/confirmation";
import { formatAge } from "@/lib/format/dates";
import { formatFileSize } from "@/lib/format/fileSize";
import { useMapFocus } from "@/lib/map/mapFocus";
import { openMap } from "@/lib/navigation";
import { useAreaCopies, type KeptArea } from "@/lib/spots/keptAreas";
import { space } from "@/lib/theme/tokens";
import { cornersOf } from "../map/mapShapes";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { IconButton } from "../ui/IconButton";
import { Notice } from "../ui/Notice";
import { Row } from "../ui/Row";
import { Touchable } from "../ui/Touchable";
import { DownloadProgress } from "./DownloadProgress";

function showOnMap({ tiles }: KeptArea): void {
  useMapFocus.setState({ focus: tiles.flatMap((name) => cornersOf(bboxOfTile(tileNamed(name)))) });
  openMap();
}

async function askToRemove({ id, name }: KeptArea): Promise<void> {
  const isSure = await askToConfirm({
    title: t("Remove this area?"),
    message: t("“{name}” will need a signal again.", { name }),
    confirmLabel: t("Remove"),
    isDestructive: true,
  });
  if (isSure) await removeArea(id);
}

export function KeptAreaCard({ area }: { area: KeptArea }): ReactNode {
  const { id, name } = area;
  const isOffline = useIsOffline();
  const copy = useAreaCopies(({ copies }) => copies[id]);
  const { progress, error } = useAreaDownloads((downloads) => downloads[id]) ?? {};
  return (
    <Card style={styles.card}>
      <Row gap={0}>
        <Touchable onPress={() => showOnMap(area)} style={styles.words}>
          <AppText variant="label">{name}</AppText>
          {copy && (
            <AppText variant="secondary" color="softInk">
              {t("{count, plural, one {# spot} other {# spots}} · {size}", {
                count: copy.spotCount,
                size: formatFileSize(areaBytes(copy)),
              })}
            </AppText>
          )}
          <AppText variant="secondary" color={copy ? "softInk" : "caution"}>
            {copy
              ? t("Refreshed {age}", { age: formatAge(copy.spotsAtMs) })
              : t("Not all downloaded yet")}
          </AppText>
        </Touchable>
        <IconButton
          icon="refresh"
          label={t("Refresh {name}", { name })}
          color="action"
          disabled={isOffline || progress !== undefined}
          onPress={() => refreshArea(area, 0)}
        />
        <IconButton
          icon="trash-outline"
          label={t("Remove {name}", { name })}
          color="softInk"
          onPress={() => askToRemove(area)}
        />
      </Row>
      {progress !== undefined && <DownloadProgress share={progress} />}
      {error && !isOffline && (
        <Notice tone="error" icon="alert-circle-outline" text={error.message} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  words: { flex: 1, gap: 2 },
});
