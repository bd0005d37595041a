import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { t } from "@/core/i18n";
import { useDraft } from "@/lib/routes/draftStore";
import { space } from "@/lib/theme/tokens";
import { Notice } from "../ui/Notice";

/** What a route through a whole collection had no room for. */
export function LeftOutNotice(): ReactNode {
  const leftOut = useDraft((draft) => draft.leftOut);
  const limit = useDraft((draft) => draft.stops.length);
  if (!leftOut) return null;
  const { titles, count } = leftOut;
  return (
    <Notice
      icon="information-circle-outline"
      text={
        titles.length === 0
          ? t("{count, plural, one {# spot was} other {# spots were}} left out.", { count })
          : t(
              "Only the first {limit} spots fit. Left out: {more, plural, =0 {{titles}} other {{titles} and # more}}.",
              { limit, titles: titles.join(", "), more: count - titles.length },
            )
      }
      action={{ label: t("OK"), onPress: () => useDraft.setState({ leftOut: null }) }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: space.xs } });
