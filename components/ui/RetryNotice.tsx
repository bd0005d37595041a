import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { t } from "@/core/i18n";
import { Notice } from "./Notice";

interface RetryNoticeProps {
  error: Error;
  onRetry: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Says in place what failed to load. */
export function RetryNotice({ error, onRetry, style }: RetryNoticeProps): ReactNode {
  return (
    <Notice
      tone="error"
      icon="alert-circle-outline"
      text={error.message}
      action={{ label: t("Retry"), onPress: onRetry }}
      style={style}
    />
  );
}
