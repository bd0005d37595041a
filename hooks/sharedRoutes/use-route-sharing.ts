import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch, type FieldErrors } from "react-hook-form";
import { routesApi } from "@/core/api/routes";
import { t } from "@/core/i18n";
import { showFormFailure } from "@/lib/feedback/failures";
import { showToast } from "@/lib/feedback/toast";
import { noteRouteChanged } from "@/lib/routes/keptRoutes";
import {
  changesOf,
  routeMessage,
  sharingOf,
  sharingSchema,
  type ShareableRoute,
  type Sharing,
} from "@/lib/sharing/routeSharing";
import { shareText } from "@/lib/sharing/shareText";
import { useApiWrite } from "../use-api-write";

interface RouteSharing {
  sharing: Sharing;
  isChanged: boolean;
  errors: FieldErrors<Sharing>;
  change: (changes: Partial<Sharing>) => void;
  submit: () => void;
  isPending: boolean;
}

export function useRouteSharing(route: ShareableRoute, onDone: () => void): RouteSharing {
  const form = useForm({ resolver: zodResolver(sharingSchema), defaultValues: sharingOf(route) });
  const { send, isPending } = useApiWrite(routesApi.updateRoute, {
    onSuccess: (saved) => {
      noteRouteChanged(saved);
      onDone();
      if (saved.visibility === "link") void shareText(routeMessage(saved));
      else showToast(saved.groupId ? t("Shared with the group") : t("Only you can see this route"));
    },
    onError: (error) => showFormFailure(form, error),
  });
  return {
    sharing: useWatch({ control: form.control, compute: (values: Sharing) => values }),
    isChanged: form.formState.isDirty,
    errors: form.formState.errors,
    change: (changes) =>
      form.reset({ ...form.getValues(), ...changes }, { keepDefaultValues: true }),
    submit: form.handleSubmit((sharing) =>
      send({ params: { id: route.id }, body: changesOf(sharing) }),
    ),
    isPending,
  };
}
