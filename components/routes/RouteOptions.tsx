import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { t } from "@/core/i18n";
import { useStartFromHere } from "@/hooks/routes/use-start-from-here";
import { useIsOffline } from "@/hooks/use-is-offline";
import { editDraft, useDraft } from "@/lib/routes/draftStore";
import { space } from "@/lib/theme/tokens";
import { Chip } from "../ui/Chip";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Row";
import { Spinner } from "../ui/Spinner";

export function RouteOptions(): ReactNode {
  const isOffline = useIsOffline();
  const roundTrip = useDraft((draft) => draft.roundTrip);
  const { isOn, isLocating, toggle } = useStartFromHere();
  return (
    <Row wraps style={styles.options}>
      <Chip
        label={t("Start from here")}
        leading={
          isLocating ? (
            <Spinner size={16} />
          ) : (
            <Icon name="locate-outline" size={16} color="action" />
          )
        }
        isChosen={isOn}
        disabled={isOffline}
        onPress={() => isLocating || toggle()}
      />
      <Chip
        label={t("Round trip")}
        leading={<Icon name="repeat" size={16} color="action" />}
        isChosen={roundTrip}
        disabled={isOffline}
        onPress={() => editDraft({ roundTrip: !roundTrip })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ options: { flex: 1, marginRight: -space.sm } });
