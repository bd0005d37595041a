import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { SpotComment } from "@/core/api/comments";
import type { Spot } from "@/core/api/spots";
import { t } from "@/core/i18n";
import { useBlock } from "@/hooks/foragers/use-block";
import { useDeleteComment } from "@/hooks/spotDetail/use-deletion";
import { useUser } from "@/hooks/use-user";
import { formatAge } from "@/lib/format/dates";
import { ForagerName } from "../foragers/ForagerName";
import { ReportSheet } from "../moderation/ReportSheet";
import { AppText } from "../ui/AppText";
import { IconButton } from "../ui/IconButton";
import { MenuSheet } from "../ui/MenuSheet";
import { Row } from "../ui/Row";
import { objectionActions } from "./objectionActions";

export function CommentRow({ comment, spot }: { comment: SpotComment; spot: Spot }): ReactNode {
  const [sheet, setSheet] = useState<"menu" | "report" | null>(null);
  const user = useUser();
  const block = useBlock();
  const { author } = comment;
  const isOwn = user?.id === comment.userId;
  const isEntitled = isOwn || user?.id === spot.authorId;
  const mayDelete = isEntitled || (user?.isAdmin === true && spot.visibility === "public");
  const deleteComment = useDeleteComment(comment.id, { asAdmin: !isEntitled });
  const title = author
    ? t("Comment by @{handle}", { handle: author.handle })
    : t("Comment by a former forager");
  const close = (): void => setSheet(null);

  return (
    <View>
      <Row spreads>
        <ForagerName forager={author} detail={formatAge(comment.createdAt)} />
        <IconButton
          icon="ellipsis-horizontal"
          label={t("{title}: more", { title })}
          color="softInk"
          onPress={() => setSheet("menu")}
          style={styles.more}
        />
      </Row>
      <AppText selectable style={styles.text}>
        {comment.text}
      </AppText>
      <MenuSheet
        title={title}
        isOpen={sheet === "menu"}
        onClose={close}
        actions={[
          ...(isOwn ? [] : objectionActions(author, () => setSheet("report"), block)),
          mayDelete && {
            icon: "trash-outline",
            title: isEntitled ? t("Delete") : t("Delete as admin"),
            isDestructive: true,
            onPress: deleteComment,
          },
        ]}
      />
      <ReportSheet kind="comment" id={comment.id} isOpen={sheet === "report"} onClose={close} />
    </View>
  );
}

const styles = StyleSheet.create({
  more: { marginRight: -12 },
  text: { marginTop: -4, marginLeft: 44, marginBottom: 6 },
});
