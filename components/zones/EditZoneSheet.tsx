import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";
import { MAX_ZONE_NAME_LENGTH, unnamedZone, zonesApi, type Zone } from "@/core/api/zones";
import { t } from "@/core/i18n";
import { useApiWrite } from "@/hooks/use-api-write";
import { useIsOffline } from "@/hooks/use-is-offline";
import { showFormFailure } from "@/lib/feedback/failures";
import { showToast } from "@/lib/feedback/toast";
import { radii } from "@/lib/theme/tokens";
import { Button } from "../ui/Button";
import { Sheet } from "../ui/Sheet";
import { TextField } from "../ui/TextField";
import { RadiusSlider } from "./RadiusSlider";
import { ZoneMap } from "./ZoneMap";

/** A zone stays where it was made, so its map is only to look at. */
export function EditZoneSheet({ zone, onClose }: { zone: Zone; onClose: () => void }): ReactNode {
  const isOffline = useIsOffline();
  const [radiusM, setRadiusM] = useState(zone.radiusM);
  const form = useForm({
    resolver: zodResolver(zonesApi.updateZone.body),
    defaultValues: { name: zone.name },
  });
  const update = useApiWrite(zonesApi.updateZone, {
    onSuccess: () => {
      onClose();
      showToast(t("Zone saved"));
    },
    onError: (error) => showFormFailure(form, error),
  });
  const save = form.handleSubmit(({ name }) =>
    update.send({ params: zone, body: { name, radiusM } }),
  );

  return (
    <Sheet
      title={t("Edit zone")}
      isOpen
      onClose={onClose}
      isChanged={form.formState.isDirty || radiusM !== zone.radiusM}
      footer={
        <Button
          label={t("Save zone")}
          onPress={save}
          isBusy={update.isPending}
          disabled={isOffline}
        />
      }
    >
      <ZoneMap centre={{ lat: zone.lat, lng: zone.lng }} radiusM={radiusM} style={styles.map} />
      <RadiusSlider radiusM={radiusM} onChange={setRadiusM} />
      <TextField
        control={form.control}
        name="name"
        label={t("Name")}
        placeholder={unnamedZone()}
        countsTo={MAX_ZONE_NAME_LENGTH}
        onSubmitEditing={save}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ map: { height: 260, borderRadius: radii.card } });
