import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@/core/i18n";
import type { ShownVisit } from "@/hooks/visits/use-visits";
import { space } from "@/lib/theme/tokens";
import { PhotoThumb } from "../spotDetail/PhotoThumb";
import { AppText } from "../ui/AppText";
import { Row } from "../ui/Row";
import { SightingLine } from "./SightingLine";

interface VisitSummaryProps {
  visit: Pick<ShownVisit, "state" | "seenOn" | "spotId" | "photoId" | "photoUri">;
  remark?: string;
  isMuted?: boolean;
  /** A control at the row's end. */
  children?: ReactNode;
}

export function VisitSummary({ visit, remark, isMuted, children }: VisitSummaryProps): ReactNode {
  return (
    <Row gap={space.sm}>
      <View style={styles.words}>
        <SightingLine sighting={visit} isMuted={isMuted} />
        {remark && (
          <AppText variant="caption" color="softInk">
            {remark}
          </AppText>
        )}
      </View>
      {visit.photoId && (
        <PhotoThumb
          // Its audience may be narrower than the spot's, so it is kept off the disk.
          spot={{ id: visit.spotId, visibility: "private" }}
          photo={{ id: visit.photoId, uri: visit.photoUri }}
          label={t("Photo of a visit")}
        />
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
