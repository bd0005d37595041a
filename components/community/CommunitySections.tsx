import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { t } from "@/core/i18n";
import { GroupList } from "../groups/GroupList";
import { ForagersOnly } from "../ui/ForagersOnly";
import { Feed } from "./Feed";
import { Leaderboards } from "./Leaderboards";
import { SectionTabs } from "./SectionTabs";

const SECTIONS = ["Feed", "Leaderboards", "Groups"] as const;

const sectionLabels = () => ({
  Feed: t("Feed"),
  Leaderboards: t("Leaderboards"),
  Groups: t("Groups"),
});

const pitches = () =>
  ({
    Feed: {
      icon: "newspaper-outline",
      title: t("See what others are finding"),
      message: t("Follow foragers to get their new spots and comments."),
    },
    Leaderboards: {
      icon: "trophy-outline",
      title: t("Climb the leaderboards"),
      message: t("Spots, ratings and harvests all earn Snackberries."),
    },
    Groups: {
      icon: "people-outline",
      title: t("Share with family or a club"),
      message: t("A group's spots are seen only by its members."),
    },
  }) as const;

export function CommunitySections({ chosen }: { chosen?: string }): ReactNode {
  const navigation = useNavigation();
  const showSection = (section: string): void =>
    navigation.navigate("Tabs", { screen: "Community", params: { section } });
  const section = SECTIONS.find((name) => name === chosen) ?? "Feed";
  return (
    <>
      <SectionTabs
        sections={SECTIONS}
        labels={sectionLabels()}
        chosen={section}
        onChoose={showSection}
      />
      <ForagersOnly {...pitches()[section]}>
        {section === "Feed" && <Feed onOpenLeaderboards={() => showSection("Leaderboards")} />}
        {section === "Leaderboards" && <Leaderboards />}
        {section === "Groups" && <GroupList />}
      </ForagersOnly>
    </>
  );
}
