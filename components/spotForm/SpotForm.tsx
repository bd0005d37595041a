import { useState, type ReactNode } from "react";
import type { DefaultValues } from "react-hook-form";
import { View } from "react-native";
import { t } from "@/core/i18n";
import { useNeedsConnection } from "@/hooks/outbox/use-outbox";
import { useSpotForm } from "@/hooks/spotForm/use-spot-form";
import { useErrorScroll } from "@/hooks/use-error-scroll";
import type { PinOrigin, PinSource } from "@/lib/spotForm/pinOrigin";
import type { SpotDraft } from "@/lib/spotForm/spotDraft";
import { SaveNotice } from "../outbox/SaveNotice";
import { Button } from "../ui/Button";
import { AccessPicker } from "./AccessPicker";
import { AudiencePicker } from "./AudiencePicker";
import { DuplicateSheet } from "./DuplicateSheet";
import { PhotoPicker } from "./PhotoPicker";
import { PinFormPage } from "./PinFormPage";
import { PinMap } from "./PinMap";
import { PinNotice } from "./PinNotice";
import { PlantFields } from "./PlantFields";

interface SpotFormProps {
  start: DefaultValues<SpotDraft>;
  /** The spot as it was, when one is being edited. */
  before?: SpotDraft;
  origin?: PinOrigin;
}

export function SpotForm({ start, before, origin }: SpotFormProps): ReactNode {
  const { form, picking, isSaving, duplicate, checkAndSave, saveAnyway, dismissDuplicate } =
    useSpotForm(start, before, origin);
  const { attach, place, showFirst } = useErrorScroll();
  const [pinSource, setPinSource] = useState<PinSource>(origin ?? { source: "press" });
  const needsConnection = useNeedsConnection(before?.id);

  const title = before ? t("Edit spot") : t("Add spot");
  const map = <PinMap title={title} form={form} source={pinSource} onPlaced={setPinSource} />;
  const footer = (
    <>
      <SaveNotice needsConnection={needsConnection} />
      <Button
        label={t("Save spot")}
        onPress={form.handleSubmit(checkAndSave, showFirst)}
        isBusy={isSaving || picking.isShrinking}
        disabled={needsConnection}
      />
    </>
  );
  return (
    <PinFormPage map={map} footer={footer} scrollRef={attach}>
      <PinNotice {...pinSource} />
      <PlantFields form={form} isNew={!before && !start.seasonMonths?.length} place={place}>
        <View onLayout={place("groupId")}>
          <AudiencePicker control={form.control} />
        </View>
      </PlantFields>
      <AccessPicker control={form.control} />
      <PhotoPicker form={form} picking={picking} />
      {duplicate && (
        <DuplicateSheet
          duplicate={duplicate}
          onSaveAnyway={saveAnyway}
          onClose={dismissDuplicate}
        />
      )}
    </PinFormPage>
  );
}
