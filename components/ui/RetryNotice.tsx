import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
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
      action={{ label: "Retry", onPress: onRetry }}
      style={style}
    />
  );
}
