import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { ImportOutcome } from "@/core/api/imports";
import { formatNumber, t } from "@/core/i18n";
import { markedIfPoisonous } from "@/core/snacks";
import { plantCounts, SKIP_WORDS } from "@/lib/imports/previewContents";
import type { MarkedSpot } from "@/lib/map/markers";
import { space } from "@/lib/theme/tokens";
import { GlyphTile } from "../spots/GlyphTile";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Notice } from "../ui/Notice";
import { Row } from "../ui/Row";

const FIRST_PLANTS = 8;

function remarksOn(
  { added, skipped, shortenedNotes, unreadSeasons }: ImportOutcome,
  kept: number,
): string[] {
  return [
    ...skipped.map(({ reason, count }) => SKIP_WORDS[reason](count)),
    added > kept && SKIP_WORDS.left_out(added - kept),
    shortenedNotes > 0 &&
      t("{count, plural, one {# long note is} other {# long notes are}} cut short.", {
        count: shortenedNotes,
      }),
    unreadSeasons > 0 &&
      t(
        "The season of {count, plural, one {# spot} other {# spots}} could not be read. Write it as in “Aug–Oct”.",
        { count: unreadSeasons },
      ),
  ].filter((remark) => remark !== false);
}

/** What was understood, and what was skipped. */
export function PreviewSummary({
  preview,
  spots,
}: {
  preview: ImportOutcome;
  spots: MarkedSpot[];
}): ReactNode {
  const [shown, setShown] = useState(FIRST_PLANTS);
  const plants = plantCounts(spots);
  return (
    <Card>
      <AppText role="heading" variant="panelTitle">
        {t("{count, plural, =0 {Nothing to import} one {# spot found} other {# spots found}}", {
          count: spots.length,
        })}
      </AppText>
      <Row wraps gap={space.md} style={styles.plants}>
        {plants.slice(0, shown).map(({ title, count, example }) => (
          <Row key={title} style={styles.plant}>
            <GlyphTile {...example} size={28} />
            <AppText variant="secondary" style={styles.name}>
              {markedIfPoisonous(title, { isPoisonous: !!example.isPoisonous })}
            </AppText>
            <AppText variant="strong">{formatNumber(count)}</AppText>
          </Row>
        ))}
      </Row>
      {plants.length > shown && (
        <Button label={t("Show more")} tone="plain" isCompact onPress={() => setShown(Infinity)} />
      )}
      {remarksOn(preview, spots.length).map((remark) => (
        <Notice key={remark} tone="quiet" icon="remove-circle-outline" text={remark} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  plants: { rowGap: space.xs },
  plant: { maxWidth: "100%" },
  name: { flexShrink: 1 },
});
