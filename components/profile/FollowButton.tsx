import type { ReactNode } from "react";
import { followsApi } from "@/core/api/follows";
import type { Profile } from "@/core/api/profiles";
import { t } from "@/core/i18n";
import { useApiWrite } from "@/hooks/use-api-write";
import { useIsOffline } from "@/hooks/use-is-offline";
import { UnblockButton } from "../foragers/UnblockButton";
import { Button } from "../ui/Button";

export function FollowButton({ profile }: { profile: Profile }): ReactNode {
  const { id, followedByMe, blockedByMe } = profile;
  const isOffline = useIsOffline();
  const follow = useApiWrite(followsApi.follow);
  const unfollow = useApiWrite(followsApi.unfollow);
  if (blockedByMe) return <UnblockButton forager={profile} />;
  return (
    <Button
      label={followedByMe ? t("Unfollow") : t("Follow")}
      icon={followedByMe ? "person-remove-outline" : "person-add"}
      tone={followedByMe ? "tinted" : "filled"}
      isBusy={follow.isPending || unfollow.isPending}
      disabled={isOffline}
      onPress={() => (followedByMe ? unfollow : follow).send({ params: { userId: id } })}
    />
  );
}
