import type { ReactNode } from "react";
import { View } from "react-native";
import { t } from "@/core/i18n";
import type { Plant } from "@/core/plants/catalogue";
import { adviceOrigin, plantAdvice } from "@/core/plants/plantAdvice";
import { themedStyles } from "@/lib/theme/theme";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Pill } from "../ui/Pill";
import { Row } from "../ui/Row";
import { BotanicalName } from "./BotanicalName";

function Section({ heading, children }: { heading: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <AppText variant="strong" color="softInk">
        {heading}
      </AppText>
      {children}
    </View>
  );
}

/** What the catalogue says of a spot's plant. */
export function PlantCard({ plant }: { plant: Plant }): ReactNode {
  const styles = useStyles();
  const { name, botanicalName, parts, cautions, lookAlikesHeading, lookAlikes } =
    plantAdvice(plant);
  return (
    <Card role="group" aria-label={t("About this plant")} style={styles.card}>
      <Row spreads wraps>
        <AppText variant="label">{name}</AppText>
        <BotanicalName name={botanicalName} />
      </Row>
      {parts.length > 0 && (
        <Section heading={t("Part used")}>
          <Row wraps>
            {parts.map((part) => (
              <Pill key={part} label={part} />
            ))}
          </Row>
        </Section>
      )}
      {cautions.length > 0 && (
        <Section heading={t("Cautions")}>
          {cautions.map((caution) => (
            <Row key={caution} gap={8} style={styles.caution}>
              <View style={styles.bullet}>
                <Icon
                  name="alert-circle"
                  size={16}
                  color={plant.isPoisonous ? "error" : "caution"}
                />
              </View>
              <AppText style={styles.words}>{caution}</AppText>
            </Row>
          ))}
        </Section>
      )}
      {lookAlikes.length > 0 && (
        <Section heading={lookAlikesHeading}>
          {lookAlikes.map((other) => (
            <Row key={other.botanicalName} gap={8}>
              <AppText style={styles.words}>
                {other.name} <BotanicalName name={other.botanicalName} />
              </AppText>
              {other.canKill && <Pill label={t("Deadly")} tone="error" icon="skull" />}
            </Row>
          ))}
        </Section>
      )}
      <AppText variant="caption" color="softInk" style={styles.origin}>
        {adviceOrigin()}
      </AppText>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: 12, paddingVertical: 12 },
  section: { gap: 4 },
  caution: { alignItems: "flex-start" },
  bullet: { paddingTop: 3 },
  words: { flex: 1 },
  origin: { paddingTop: 10, borderTopWidth: 1, borderTopColor: colors.hairline },
}));
