import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { GroupList } from "../groups/GroupList";
import { ForagersOnly } from "../ui/ForagersOnly";
import { Feed } from "./Feed";
import { Leaderboards } from "./Leaderboards";
import { SectionTabs } from "./SectionTabs";

const SECTIONS = ["Feed", "Leaderboards", "Groups"] as const;

const PITCHES = {
  Feed: {
    icon: "newspaper-outline",
    title: "See what others are finding",
    message: "Follow foragers to get their new spots and comments.",
  },
  Leaderboards: {
    icon: "trophy-outline",
    title: "Climb the leaderboards",
    message: "Spots, ratings and harvests all earn Snackberries.",
  },
  Groups: {
    icon: "people-outline",
    title: "Share with family or a club",
    message: "A group's spots are seen only by its members.",
  },
} as const;

function showSection(section: (typeof SECTIONS)[number]): void {
  router.setParams({ section });
}

export function CommunitySections(): ReactNode {
  const params = useLocalSearchParams();
  const section = SECTIONS.find((name) => name === params.section) ?? "Feed";
  return (
    <>
      <SectionTabs sections={SECTIONS} chosen={section} onChoose={showSection} />
      <ForagersOnly {...PITCHES[section]}>
        {section === "Feed" && <Feed onOpenLeaderboards={() => showSection("Leaderboards")} />}
        {section === "Leaderboards" && <Leaderboards />}
        {section === "Groups" && <GroupList />}
      </ForagersOnly>
    </>
  );
}
