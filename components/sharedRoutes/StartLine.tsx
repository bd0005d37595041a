import type { ReactNode } from "react";
import { capitalised } from "@/core/i18n";
import { formatStart } from "@/lib/format/dates";
import type { TextVariant } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";

interface StartLineProps {
  startsAt: string;
  variant?: TextVariant;
}

export function StartLine({ startsAt, variant = "strong" }: StartLineProps): ReactNode {
  return (
    <AppText variant={variant} color="berry">
      {capitalised(formatStart(startsAt))}
    </AppText>
  );
}
