import type { ReactNode } from "react";
import { t } from "@/core/i18n";
import type { Duplicate } from "@/hooks/spotForm/use-spot-form";
import { space } from "@/lib/theme/tokens";
import { SpotRow } from "../spots/SpotRow";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Sheet } from "../ui/Sheet";

interface DuplicateSheetProps {
  duplicate: Duplicate;
  onSaveAnyway: () => void;
  onClose: () => void;
}

export function DuplicateSheet({
  duplicate,
  onSaveAnyway,
  onClose,
}: DuplicateSheetProps): ReactNode {
  return (
    <Sheet title={t("Possible duplicate")} isOpen onClose={onClose}>
      <AppText color="softInk">
        {t("This spot is already close to your pin. Open it to see if it is the same plant.")}
      </AppText>
      <Card style={{ paddingHorizontal: space.sm, paddingVertical: 0 }}>
        <SpotRow {...duplicate} />
      </Card>
      <Button label={t("Save anyway")} onPress={onSaveAnyway} />
      <Button label={t("Keep editing")} tone="tinted" onPress={onClose} />
    </Sheet>
  );
}
