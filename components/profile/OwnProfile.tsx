import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { profilesApi } from "@/core/api/profiles";
import { t } from "@/core/i18n";
import { useApiQuery } from "@/hooks/use-api-query";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useUser, type SignedInForager } from "@/hooks/use-user";
import { ForagersOnly } from "../ui/ForagersOnly";
import { IconButton } from "../ui/IconButton";
import { Notice } from "../ui/Notice";
import { ProfileFigures } from "./ProfileFigures";
import { ProfileIdentity } from "./ProfileIdentity";
import { ProfileMenu } from "./ProfileMenu";
import { ProfilePage } from "./ProfilePage";

/** Drawn from the session, so that it shows the last known balance with no connection. */
function OwnCard({ user }: { user: SignedInForager }): ReactNode {
  const isOffline = useIsOffline();
  const { data, error, refetch } = useApiQuery(profilesApi.getProfile, { params: { id: user.id } });
  return (
    <>
      <ProfileIdentity forager={user} />
      <ProfileFigures {...data} id={user.id} balance={user.balance} />
      {error && !isOffline && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          text={error.message}
          action={{ label: t("Retry"), onPress: refetch }}
        />
      )}
    </>
  );
}

export function OwnProfile(): ReactNode {
  const navigation = useNavigation();
  const user = useUser();
  const card = (
    <ForagersOnly
      icon="person-outline"
      title={t("Become a forager")}
      message={t("Keep your spots, earn Snackberries and follow other foragers.")}
    >
      {user && <OwnCard user={user} />}
    </ForagersOnly>
  );
  const search = user && (
    <IconButton
      icon="person-add-outline"
      label={t("Find a forager")}
      color="onBand"
      onPress={() => navigation.navigate("FindForager")}
    />
  );
  return (
    <ProfilePage foragerId={user?.id ?? null} action={search} card={card}>
      <ProfileMenu />
    </ProfilePage>
  );
}
