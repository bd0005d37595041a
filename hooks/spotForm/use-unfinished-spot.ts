import { useEffect, useRef } from "react";
import type { UseFormReturn } from "react-hook-form";
import { navigationRef } from "@/lib/navigation";
import type { SpotDraft } from "@/lib/spotForm/spotDraft";
import {
  forgetUnfinished,
  interruptedOrigin,
  keepUnfinished,
  type FormOrigin,
} from "@/lib/spotForm/unfinishedSpots";
import { useIsOutboxLoaded } from "../outbox/use-outbox";
import { useIsInView } from "../use-is-in-view";
import { useScreenOwner } from "../use-screen-owner";
import { useAccountId } from "../use-user";

/** Keeps a spot's form on the device as it is filled. Call what it returns on a save or a discard. */
export function useKeptForm(
  form: UseFormReturn<SpotDraft>,
  origin: FormOrigin | undefined,
  isWorthKeeping: boolean,
): () => void {
  const { isPresent } = useScreenOwner();
  const accountId = useAccountId();
  const isFinished = useRef(false);

  useEffect(() => {
    if (!origin || !isPresent) return;
    if (!isWorthKeeping) return forgetUnfinished(origin);
    const keep = (): void => {
      if (!isFinished.current) keepUnfinished(origin, form.getValues());
    };
    keep();
    return form.subscribe({ formState: { values: true }, callback: keep });
  }, [form, origin, isWorthKeeping, isPresent, accountId]);

  return () => {
    isFinished.current = true;
    if (origin) forgetUnfinished(origin);
  };
}

/** Goes back to a form that was never saved or discarded, as when Android ends the app behind its camera. */
export function useInterruptedForm(): void {
  const isOutboxLoaded = useIsOutboxLoaded();
  const mayOpen = useIsInView() && isOutboxLoaded;
  useEffect(() => {
    if (!mayOpen) return;
    void interruptedOrigin().then(
      (origin) => origin && navigationRef.navigate("NewSpot", { ...origin, source: "press" }),
    );
  }, [mayOpen]);
}
