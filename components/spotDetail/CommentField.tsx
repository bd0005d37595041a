import { useState, type ReactNode } from "react";
import { Keyboard, Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { commentsApi, MAX_COMMENT_LENGTH, newCommentSchema } from "@/core/api/comments";
import { t } from "@/core/i18n";
import { textLength } from "@/core/text";
import { useApiWrite } from "@/hooks/use-api-write";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useIsOffline } from "@/hooks/use-is-offline";
import { newClientId } from "@/lib/clientId";
import type { ShownSpot } from "@/lib/spots/spotShapes";
import { space } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import { Footer } from "../ui/Footer";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Row";
import { Spinner } from "../ui/Spinner";
import { TextBox } from "../ui/TextBox";

const FIELD_HEIGHT = 46;

/** The id lasts as long as the text, so that sending it again after a lost reply posts it once. */
function draftOf(text: string): { id: string; text: string } {
  return { id: newClientId(), text };
}

export function CommentField({
  spot,
  onPosted,
}: {
  spot: ShownSpot;
  onPosted: () => void;
}): ReactNode {
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const [draft, setDraft] = useState(() => draftOf(""));
  // A browser's text box does not grow by itself.
  const [textHeight, setTextHeight] = useState(FIELD_HEIGHT);
  const post = useApiWrite(commentsApi.createComment, {
    onSuccess: ({ id }) => {
      setDraft((current) => (current.id === id ? draftOf("") : current));
      Keyboard.dismiss();
      onPosted();
    },
  });
  const length = textLength(draft.text);
  const problem = newCommentSchema.safeParse(draft).error?.issues[0].message;
  useDiscardGuard(length > 0);

  if (spot.isWaiting) return <View style={{ height: insets.bottom }} />;
  return (
    <Footer bottomInset={insets.bottom}>
      {length > 0 && problem !== undefined && (
        <AppText role="alert" variant="secondary" color="error">
          {problem} ({length} / {MAX_COMMENT_LENGTH})
        </AppText>
      )}
      <Row gap={space.sm} style={styles.row}>
        <TextBox
          aria-label={t("Add a comment")}
          placeholder={isOffline ? t("Connect to comment") : t("Add a comment")}
          multiline
          value={draft.text}
          onChangeText={(text) => setDraft(draftOf(text))}
          isInvalid={length > 0 && problem !== undefined}
          onContentSizeChange={({ nativeEvent }) => setTextHeight(nativeEvent.contentSize.height)}
          style={[
            styles.box,
            Platform.OS === "web" && { height: draft.text ? textHeight : FIELD_HEIGHT },
          ]}
        />
        {post.isPending ? (
          <Spinner style={styles.send} />
        ) : (
          <IconButton
            icon="arrow-up"
            label={t("Post comment")}
            look="tinted"
            disabled={isOffline || problem !== undefined}
            onPress={() => post.send({ params: { id: spot.id }, body: draft })}
            style={styles.send}
          />
        )}
      </Row>
    </Footer>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-end" },
  box: { flex: 1, minHeight: FIELD_HEIGHT, maxHeight: 134 },
  send: { width: FIELD_HEIGHT, height: FIELD_HEIGHT },
});
