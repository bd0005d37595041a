import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { formatCoordinates } from "@/core/geo";
import { t } from "@/core/i18n";
import { spotTitle } from "@/core/snacks";
import { useBlock } from "@/hooks/foragers/use-block";
import { useDeleteSpot } from "@/hooks/spotDetail/use-deletion";
import { useUser } from "@/hooks/use-user";
import { goBack } from "@/lib/navigation";
import { copyText } from "@/lib/sharing/shareText";
import type { ShownSpot } from "@/lib/spots/spotShapes";
import { ReportSheet } from "../moderation/ReportSheet";
import { IconButton } from "../ui/IconButton";
import { MenuSheet } from "../ui/MenuSheet";
import { objectionActions } from "./objectionActions";

export function SpotMenu({
  spot,
  look,
}: {
  spot: ShownSpot;
  look: "bare" | "floating";
}): ReactNode {
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<"menu" | "report" | null>(null);
  const user = useUser();
  const block = useBlock();
  const deleteSpot = useDeleteSpot(spot, goBack);
  const { author } = spot;
  const isAuthor = user?.id === spot.authorId;
  const mayDelete = isAuthor || (user?.isAdmin === true && spot.visibility === "public");
  const close = (): void => setSheet(null);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t("More")}
        look={look}
        onPress={() => setSheet("menu")}
      />
      <MenuSheet
        title={spotTitle(spot)}
        isOpen={sheet === "menu"}
        onClose={close}
        actions={[
          isAuthor && {
            icon: "create-outline",
            title: t("Edit"),
            onPress: () => navigation.navigate("EditSpot", { id: spot.id }),
          },
          !isAuthor && {
            icon: "build-outline",
            title: t("Correct spot"),
            onPress: () => navigation.navigate("CorrectSpot", { id: spot.id }),
          },
          {
            icon: "copy-outline",
            title: t("Copy coordinates"),
            subtitle: formatCoordinates(spot),
            onPress: () => copyText(formatCoordinates(spot)),
          },
          ...(isAuthor ? [] : objectionActions(author, () => setSheet("report"), block)),
          mayDelete && {
            icon: "trash-outline",
            title: isAuthor ? t("Delete") : t("Delete as admin"),
            isDestructive: true,
            onPress: deleteSpot,
          },
        ]}
      />
      <ReportSheet
        kind="spot"
        id={spot.id}
        isGroupSpot={spot.visibility === "group"}
        isOpen={sheet === "report"}
        onClose={close}
      />
    </>
  );
}
