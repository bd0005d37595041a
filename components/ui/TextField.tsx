import type { ReactNode } from "react";
import { useController, type Control, type FieldValues, type Path } from "react-hook-form";
import { textLength } from "@/core/text";
import { Field } from "./Field";
import { TextBox, type TextBoxProps } from "./TextBox";

interface TextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextBoxProps,
  "aria-label"
> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
  summary?: string;
  /** Shows a count against this limit. Typing is never cut off: the form's schema gives the error. */
  countsTo?: number;
}

/** A labelled text box bound to a react-hook-form field. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  summary,
  countsTo,
  onBlur,
  ...props
}: TextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur: markTouched },
    fieldState: { error },
  } = useController({ control, name });
  const text: string = value ?? "";
  return (
    <Field
      label={label}
      summary={countsTo ? `${textLength(text)} / ${countsTo}` : summary}
      error={error?.message}
    >
      <TextBox
        ref={ref}
        aria-label={label}
        value={text}
        onChangeText={onChange}
        onBlur={(event) => {
          markTouched();
          onBlur?.(event);
        }}
        isInvalid={error !== undefined}
        {...props}
      />
    </Field>
  );
}
