import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { AppText } from "./AppText";
import { Row } from "./Row";

export interface FieldProps extends Pick<ViewProps, "children" | "onLayout" | "style"> {
  label: string;
  /** Stands at the label's right, such as "71 / 500". */
  summary?: ReactNode;
  error?: string;
}

/** A labelled part of a form or card, with its error underneath. */
export function Field({ label, summary, error, children, style, onLayout }: FieldProps): ReactNode {
  return (
    <View style={[styles.field, style]} onLayout={onLayout}>
      <Row spreads wraps>
        <AppText variant="label">{label}</AppText>
        {typeof summary === "string" ? (
          <AppText variant="secondary" color="softInk">
            {summary}
          </AppText>
        ) : (
          summary
        )}
      </Row>
      {children}
      {error ? (
        <AppText role="alert" variant="secondary" color="error">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 8 } });
