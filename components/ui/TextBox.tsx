import { useState, type ReactNode, type Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { themedStyles, useColors } from "@/lib/theme/theme";
import { radii, textStyles } from "@/lib/theme/tokens";

export interface TextBoxProps extends TextInputProps {
  "aria-label": string;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

export function TextBox({ isInvalid, style, onFocus, onBlur, ...props }: TextBoxProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      placeholderTextColor={colors.softInk}
      cursorColor={colors.action}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.box,
        props.multiline && styles.multiline,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        style,
      ]}
      {...props}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    ...textStyles.input,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.surface,
    color: colors.ink,
  },
  multiline: { minHeight: 70, lineHeight: 22, textAlignVertical: "top" },
  focused: {
    borderColor: colors.action,
    outlineColor: colors.action,
    outlineStyle: "solid",
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
}));
