import { router } from "expo-router";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { profilesApi } from "@/core/api/profiles";
import { useApiPages } from "@/hooks/use-api-query";
import { useAccountId } from "@/hooks/use-user";
import { space } from "@/lib/theme/tokens";
import { PublicCollections } from "../collections/PublicCollections";
import { SpotRowCard } from "../spots/SpotRowCard";
import { AppText } from "../ui/AppText";
import { Band } from "../ui/Band";
import { BandPage, BandTitle } from "../ui/BandPage";
import type { EmptyStateProps } from "../ui/EmptyState";
import { OfflineBanner } from "../ui/OfflineBanner";
import { PagedList } from "../ui/PagedList";

const NO_OWN_SPOTS: EmptyStateProps = {
  icon: "location-outline",
  title: "No spots yet",
  message: "Pin a tree or hedge that you know, and it will be listed here.",
  action: { label: "Open the map", onPress: () => router.navigate("/") },
};

const NO_PUBLIC_SPOTS: EmptyStateProps = {
  icon: "location-outline",
  title: "No public spots yet",
  message: "Spots that they share with everyone will be listed here.",
};

interface ProfilePageProps {
  /** Whose collections and spots end the page. Null while there is nobody to show. */
  foragerId: string | null;
  /** A button on the band. */
  action?: ReactNode;
  card: ReactNode;
  /** Sections right under the card. */
  children?: ReactNode;
}

export function ProfilePage({ foragerId, action, card, children }: ProfilePageProps): ReactNode {
  const top = (
    <>
      <Band heading={<BandTitle title="Profile" action={action} />}>
        <OfflineBanner />
        {card}
      </Band>
      <View style={styles.sections}>
        {children}
        {foragerId && <PublicCollections foragerId={foragerId} />}
      </View>
    </>
  );
  return (
    <BandPage>
      {foragerId ? (
        <ProfileSpots foragerId={foragerId} top={top} />
      ) : (
        <ScrollView>{top}</ScrollView>
      )}
    </BandPage>
  );
}

function ProfileSpots({ foragerId, top }: { foragerId: string; top: ReactNode }): ReactNode {
  const isOwn = useAccountId() === foragerId;
  const spots = useApiPages(profilesApi.listProfileSpots, { params: { id: foragerId } });
  const header = (
    <>
      <View style={styles.edgeToEdge}>{top}</View>
      <AppText role="heading" variant="panelTitle">
        {isOwn ? "Your spots" : "Public spots"}
      </AppText>
    </>
  );
  return (
    <PagedList
      query={spots}
      header={header}
      keyOf={({ id }) => id}
      renderItem={(spot) => <SpotRowCard spot={spot} />}
      empty={isOwn ? NO_OWN_SPOTS : NO_PUBLIC_SPOTS}
    />
  );
}

const styles = StyleSheet.create({
  sections: { gap: space.md, padding: space.md },
  edgeToEdge: { marginTop: -space.xs, marginHorizontal: -space.md },
});
