import type { ReactNode } from "react";
import { themedStyles } from "@/lib/theme/theme";
import { space } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import { Row } from "../ui/Row";
import { Touchable } from "../ui/Touchable";

interface SectionTabsProps<Section extends string> {
  sections: readonly Section[];
  labels: Record<Section, string>;
  chosen: Section;
  onChoose: (section: Section) => void;
}

export function SectionTabs<Section extends string>({
  sections,
  labels,
  chosen,
  onChoose,
}: SectionTabsProps<Section>): ReactNode {
  const styles = useStyles();
  return (
    <Row role="tablist" gap={0} wraps style={styles.tabs}>
      {sections.map((section) => (
        <Touchable
          key={section}
          role="tab"
          aria-selected={section === chosen}
          onPress={() => onChoose(section)}
          style={[styles.tab, section === chosen && styles.chosen]}
        >
          <AppText variant="label" color={section === chosen ? "action" : "softInk"}>
            {labels[section]}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  tabs: {
    marginBottom: space.xs,
    paddingHorizontal: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  tab: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: -1,
    paddingHorizontal: space.xs,
    borderBottomWidth: 3,
    borderBottomColor: "transparent",
  },
  chosen: { borderBottomColor: colors.action },
}));
