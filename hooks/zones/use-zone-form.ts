import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, type Control } from "react-hook-form";
import { zonesApi } from "@/core/api/zones";
import type { LatLng } from "@/core/geo";
import { t } from "@/core/i18n";
import { showFormFailure } from "@/lib/feedback/failures";
import { showToast } from "@/lib/feedback/toast";
import { goBack } from "@/lib/navigation";
import { requestNotificationPermission } from "@/lib/notifications/permissionStore";
import { useApiWrite } from "../use-api-write";
import { useDiscardGuard } from "../use-discard-guard";
import { freshFix, useLocation } from "../use-location";

const DEFAULT_RADIUS_M = 1000;
const nameSchema = zonesApi.createZone.body.pick({ name: true });

interface ZoneForm {
  control: Control<{ name?: string | null }, unknown, { name: string }>;
  /** The user's location until they choose a place. Null while there is neither. */
  centre: LatLng | null;
  setCentre: (centre: LatLng) => void;
  centreOnUser: () => Promise<void>;
  radiusM: number;
  setRadiusM: (radiusM: number) => void;
  save: () => void;
  isSaving: boolean;
}

export function useZoneForm(): ZoneForm {
  const { fix } = useLocation();
  const [chosenCentre, setCentre] = useState<LatLng | null>(null);
  const [radiusM, setRadiusM] = useState(DEFAULT_RADIUS_M);
  const form = useForm({ resolver: zodResolver(nameSchema), defaultValues: { name: "" } });
  const allowLeaving = useDiscardGuard(form.formState.isDirty || radiusM !== DEFAULT_RADIUS_M);
  const centre = chosenCentre ?? fix;

  const creation = useApiWrite(zonesApi.createZone, {
    onSuccess: () => {
      allowLeaving();
      goBack();
      showToast(t("Zone saved"));
      void requestNotificationPermission();
    },
    onError: (error) => showFormFailure(form, error),
  });
  const centreOnUser = async (): Promise<void> => {
    const here = await freshFix();
    if (here) setCentre(here);
    else showToast(t("Your location isn't available. Search for a place instead."), "info");
  };
  const save = form.handleSubmit(({ name }) => {
    if (!centre) return;
    // A second try must be the same zone, wherever the user has drifted to since.
    setCentre(centre);
    creation.send({ body: { name, lat: centre.lat, lng: centre.lng, radiusM } });
  });

  return {
    control: form.control,
    centre,
    setCentre,
    centreOnUser,
    radiusM,
    setRadiusM,
    save,
    isSaving: creation.isPending,
  };
}
