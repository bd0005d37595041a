import type { ReactNode } from "react";
import { ROUTE_VISIBILITIES } from "@/core/api/routes";
import { t } from "@/core/i18n";
import { useGroupChoices } from "@/hooks/groups/use-group-choices";
import { useRouteSharing } from "@/hooks/sharedRoutes/use-route-sharing";
import { hiddenStopCount, routeLink, type ShareableRoute } from "@/lib/sharing/routeSharing";
import { copyText } from "@/lib/sharing/shareText";
import { GroupChoice } from "../groups/GroupChoice";
import { Button } from "../ui/Button";
import { Field } from "../ui/Field";
import { Notice } from "../ui/Notice";
import { SegmentedControl } from "../ui/SegmentedControl";
import { Sheet } from "../ui/Sheet";
import { audienceLooks } from "./audienceLooks";
import { StartField } from "./StartField";

interface ShareRouteSheetProps {
  route: ShareableRoute;
  onClose: () => void;
}

/** Who can see one's own route, and when it sets out. */
export function ShareRouteSheet({ route, onClose }: ShareRouteSheetProps): ReactNode {
  const { sharing, isChanged, errors, change, submit, isPending } = useRouteSharing(route, onClose);
  const groups = useGroupChoices();
  const onlyGroupId = groups.data?.length === 1 ? groups.data[0].id : null;
  const looks = audienceLooks();
  const { who, action } = looks[sharing.visibility];
  const count = hiddenStopCount(route, sharing);
  return (
    <Sheet
      title={t("Share route")}
      isOpen
      onClose={onClose}
      isChanged={isChanged}
      footer={<Button label={action} isBusy={isPending} onPress={submit} />}
    >
      <Field label={t("Who can see it")} summary={who} error={errors.groupId?.message}>
        <SegmentedControl
          label={t("Who can see it")}
          segments={ROUTE_VISIBILITIES.map((value) => ({ value, ...looks[value] }))}
          value={sharing.visibility}
          onChange={(visibility) => change({ visibility, groupId: sharing.groupId ?? onlyGroupId })}
        />
        {sharing.visibility === "group" && (
          <GroupChoice
            groups={groups}
            groupId={sharing.groupId}
            onChange={(groupId) => change({ groupId })}
          />
        )}
        {route.visibility === "group" && sharing.visibility !== "group" && (
          <Notice icon="people-outline" text={t("The group will no longer list this route.")} />
        )}
        {count > 0 && (
          <Notice
            tone="quiet"
            icon="eye-off-outline"
            text={t(
              "{count, plural, one {# stop isn't public. Anyone who can't see that spot gets the route without it.} other {# stops aren't public. Anyone who can't see those spots gets the route without them.}}",
              { count },
            )}
          />
        )}
      </Field>
      <StartField
        value={sharing.startsAt}
        error={errors.startsAt?.message}
        onChange={(startsAt) => change({ startsAt })}
      />
      {route.visibility !== "private" && route.visibility === sharing.visibility && (
        <Button
          label={t("Copy the link")}
          icon="copy-outline"
          tone="tinted"
          isCompact
          onPress={() => copyText(routeLink(route))}
        />
      )}
    </Sheet>
  );
}
