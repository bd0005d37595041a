import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import {
  MAX_ROUTE_NAME_LENGTH,
  routeNameSchema,
  routesApi,
  type SavedRoute,
} from "@/core/api/routes";
import { t } from "@/core/i18n";
import { useApiWrite } from "@/hooks/use-api-write";
import { showFormFailure } from "@/lib/feedback/failures";
import { showToast } from "@/lib/feedback/toast";
import { useDraft } from "@/lib/routes/draftStore";
import { noteRouteChanged, noteRouteCreated } from "@/lib/routes/keptRoutes";
import { savableFields } from "@/lib/routes/routeDraft";
import { Button } from "../ui/Button";
import { Sheet } from "../ui/Sheet";
import { TextField } from "../ui/TextField";

interface RouteNameSheetProps {
  /** The route to rename. Without it the form saves the planner's route as a new one. */
  route?: SavedRoute;
  onSaved: () => void;
  onClose: () => void;
}

export function RouteNameSheet({ route, onSaved, onClose }: RouteNameSheetProps): ReactNode {
  const draft = useDraft();
  const form = useForm({
    resolver: zodResolver(routeNameSchema),
    defaultValues: { name: route?.name ?? "" },
  });
  const outcome = {
    onSuccess: (saved: SavedRoute) => {
      if (route) noteRouteChanged(saved);
      else noteRouteCreated(saved);
      showToast(route ? t("Route renamed") : t("Route saved"));
      onSaved();
    },
    onError: (error: unknown) => showFormFailure(form, error),
  };
  const create = useApiWrite(routesApi.createRoute, outcome);
  const rename = useApiWrite(routesApi.updateRoute, outcome);
  const isBusy = create.isPending || rename.isPending;
  const submit = form.handleSubmit((body) => {
    if (isBusy) return;
    if (route) rename.send({ params: { id: route.id }, body });
    else create.send({ body: { ...body, ...savableFields({ ...draft, saved: null }) } });
  });

  return (
    <Sheet
      title={route ? t("Rename route") : t("Save route")}
      isOpen
      onClose={onClose}
      isChanged={form.formState.isDirty}
      footer={<Button label={t("Save")} onPress={submit} isBusy={isBusy} />}
    >
      <TextField
        control={form.control}
        name="name"
        label={t("Name")}
        countsTo={MAX_ROUTE_NAME_LENGTH}
        autoFocus
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
