import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Spot } from "@/core/api/spots";
import { t } from "@/core/i18n";
import { useDeleteVisit } from "@/hooks/spotDetail/use-deletion";
import { useUser } from "@/hooks/use-user";
import type { ShownVisit } from "@/hooks/visits/use-visits";
import { askToDelete } from "@/lib/feedback/confirmation";
import { showFailure } from "@/lib/feedback/failures";
import { showToast } from "@/lib/feedback/toast";
import { formatSighting } from "@/lib/format/dates";
import { removeVisitPhoto } from "@/lib/visits/visitSaving";
import { AccountRow } from "../moderation/AccountRow";
import { ReportSheet } from "../moderation/ReportSheet";
import { IconButton } from "../ui/IconButton";
import { MenuSheet } from "../ui/MenuSheet";
import { VisitSummary } from "./VisitSummary";

interface VisitRowProps {
  visit: ShownVisit;
  spot: Spot;
  isLatest: boolean;
  onTakeBack: () => void;
}

function remarkOn({ isWaiting, isDenied, isMine }: ShownVisit, spot: Spot): string | undefined {
  if (isWaiting) return t("Your visit, waiting to sync");
  if (isDenied)
    return spot.authorId
      ? t("Its author says that it is still there")
      : t("An admin says that it is still there");
  return isMine ? t("Your visit") : undefined;
}

async function askToRemovePhoto(visit: ShownVisit, photoId: string): Promise<void> {
  if (await askToDelete(t("Delete this photo?"), t("This can't be undone.")))
    await removeVisitPhoto(visit, photoId).then(() => showToast(t("Photo deleted.")), showFailure);
}

export function VisitRow({ visit, spot, isLatest, onTakeBack }: VisitRowProps): ReactNode {
  const [sheet, setSheet] = useState<"menu" | "report" | null>(null);
  const user = useUser();
  const deleteAsAdmin = useDeleteVisit(visit.id);
  const { isMine, photoId, maker } = visit;
  const isModerator = user?.isAdmin === true && spot.visibility === "public";
  const mayRemovePhoto = isMine || isModerator || user?.id === spot.authorId;
  const title = formatSighting(visit);
  const close = (): void => setSheet(null);

  return (
    <>
      <VisitSummary
        visit={visit}
        remark={remarkOn(visit, spot)}
        isMuted={!isLatest || visit.isDenied || spot.isPoisonous}
      >
        <IconButton
          icon="ellipsis-horizontal"
          label={t("{title}: options", { title })}
          color="softInk"
          onPress={() => setSheet("menu")}
          style={styles.more}
        />
      </VisitSummary>
      {maker && !isMine && <AccountRow forager={maker} isSuspended={false} />}
      <MenuSheet
        title={title}
        isOpen={sheet === "menu"}
        onClose={close}
        actions={[
          isMine
            ? { icon: "arrow-undo-outline", title: t("Take back"), onPress: onTakeBack }
            : { icon: "flag-outline", title: t("Report"), onPress: () => setSheet("report") },
          photoId !== null &&
            mayRemovePhoto && {
              icon: "image-outline",
              title: t("Delete the photo"),
              isDestructive: true,
              onPress: () => askToRemovePhoto(visit, photoId),
            },
          isModerator &&
            !isMine && {
              icon: "trash-outline",
              title: t("Delete as admin"),
              isDestructive: true,
              onPress: deleteAsAdmin,
            },
        ]}
      />
      <ReportSheet kind="visit" id={visit.id} isOpen={sheet === "report"} onClose={close} />
    </>
  );
}

const styles = StyleSheet.create({ more: { marginHorizontal: -10 } });
