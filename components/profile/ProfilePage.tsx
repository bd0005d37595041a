import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { profilesApi } from "@/core/api/profiles";
import { t } from "@/core/i18n";
import { useApiPages } from "@/hooks/use-api-query";
import { useAccountId } from "@/hooks/use-user";
import { openMap } from "@/lib/navigation";
import { space } from "@/lib/theme/tokens";
import { PublicCollections } from "../collections/PublicCollections";
import { SpotRowCard } from "../spots/SpotRowCard";
import { AppText } from "../ui/AppText";
import { Band } from "../ui/Band";
import { BandPage, BandTitle } from "../ui/BandPage";
import type { EmptyStateProps } from "../ui/EmptyState";
import { OfflineBanner } from "../ui/OfflineBanner";
import { PagedList } from "../ui/PagedList";

const noOwnSpots = (): EmptyStateProps => ({
  icon: "location-outline",
  title: t("No spots yet"),
  message: t("Pin a tree or hedge that you know, and it will be listed here."),
  action: { label: t("Open the map"), onPress: openMap },
});

const noPublicSpots = (): EmptyStateProps => ({
  icon: "location-outline",
  title: t("No public spots yet"),
  message: t("Spots that they share with everyone will be listed here."),
});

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
      <Band heading={<BandTitle title={t("Profile")} action={action} />}>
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
        {isOwn ? t("Your spots") : t("Public spots")}
      </AppText>
    </>
  );
  return (
    <PagedList
      query={spots}
      header={header}
      keyOf={({ id }) => id}
      renderItem={(spot) => <SpotRowCard spot={spot} />}
      empty={isOwn ? noOwnSpots() : noPublicSpots()}
    />
  );
}

const styles = StyleSheet.create({
  sections: { gap: space.md, padding: space.md },
  edgeToEdge: { marginTop: -space.xs, marginHorizontal: -space.md },
});
