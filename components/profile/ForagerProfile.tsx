import type { ReactNode } from "react";
import { profilesApi } from "@/core/api/profiles";
import { t } from "@/core/i18n";
import { useApiQuery } from "@/hooks/use-api-query";
import { useAccountId } from "@/hooks/use-user";
import type { EmptyStateProps } from "../ui/EmptyState";
import { QueryState } from "../ui/QueryState";
import { FollowButton } from "./FollowButton";
import { ForagerMenu } from "./ForagerMenu";
import { ProfileFigures } from "./ProfileFigures";
import { ProfileIdentity } from "./ProfileIdentity";
import { ProfilePage } from "./ProfilePage";

const missing = (): EmptyStateProps => ({
  icon: "person-outline",
  title: t("Forager unavailable"),
  message: t("This account no longer exists."),
});

export function ForagerProfile({ id }: { id: string }): ReactNode {
  const isOwn = useAccountId() === id;
  const query = useApiQuery(profilesApi.getProfile, { params: { id } });
  const found = query.error?.kind === "not_found" ? undefined : query.data;
  const card = (
    <QueryState query={query} skeletons={2} missing={missing()}>
      {(profile) => (
        <>
          <ProfileIdentity forager={profile} />
          <ProfileFigures {...profile} />
          {!isOwn && <FollowButton profile={profile} />}
        </>
      )}
    </QueryState>
  );
  return (
    <ProfilePage
      foragerId={found?.id ?? null}
      action={found && !isOwn && <ForagerMenu profile={found} />}
      card={card}
    />
  );
}
