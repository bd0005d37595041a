import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { t } from "@/core/i18n";
import type { Comments } from "@/hooks/spotDetail/use-comments";
import { useIsOffline } from "@/hooks/use-is-offline";
import { themedStyles } from "@/lib/theme/theme";
import { radii, space } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Field } from "../ui/Field";
import { LoadingState } from "../ui/LoadingState";
import { Notice } from "../ui/Notice";
import { ShowMore } from "../ui/ShowMore";

/** The card is drawn in slices, so that each comment can be a row of a list. */
export function CommentsSlice({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.slice, style]} {...props} />;
}

export function CommentsHeading({ total }: { total?: number }): ReactNode {
  const styles = useStyles();
  return (
    <CommentsSlice style={styles.top}>
      <Field label={t("Comments")} summary={total ? String(total) : undefined} />
    </CommentsSlice>
  );
}

type CommentsEndProps = Comments & { isWaiting?: boolean };

function Remark({ children }: { children: string }): ReactNode {
  const styles = useStyles();
  return (
    <AppText color="softInk" style={styles.remark}>
      {children}
    </AppText>
  );
}

function WhatFollows({ shown, newest, all, showAll, isWaiting }: CommentsEndProps): ReactNode {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const { data, error, isFetching, refetch } = all ?? newest;
  const total = newest.data?.total ?? 0;

  if (isWaiting) return <Remark>{t("Comments open once this spot has synced.")}</Remark>;
  if (isOffline && !data)
    return <Remark>{t("Comments will load when you have a connection.")}</Remark>;
  if (error && !isFetching && !isOffline) {
    const retry = { label: t("Retry"), onPress: refetch };
    return <Notice tone="error" icon="alert-circle-outline" text={error.message} action={retry} />;
  }
  if (!data) return <LoadingState skeletons={1} />;
  if (shown.length === 0) return <Remark>{t("No comments yet")}</Remark>;
  if (all) return <ShowMore query={all} />;
  if (total <= shown.length) return null;
  return (
    <Button
      label={t("Show all {total}", { total })}
      tone="plain"
      isCompact
      onPress={showAll}
      style={styles.showAll}
    />
  );
}

export function CommentsEnd(props: CommentsEndProps): ReactNode {
  const styles = useStyles();
  return (
    <CommentsSlice style={styles.bottom}>
      <WhatFollows {...props} />
    </CommentsSlice>
  );
}

const useStyles = themedStyles((colors) => ({
  slice: {
    marginHorizontal: space.md,
    paddingHorizontal: space.md,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  top: {
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  bottom: {
    marginBottom: space.md,
    paddingTop: space.xs,
    paddingBottom: 12,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  remark: { paddingBottom: 2 },
  showAll: { alignSelf: "flex-start", marginLeft: 28, marginVertical: -space.xs },
}));
