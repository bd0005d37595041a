import { Redirect } from "expo-router";
import { useState, type ReactNode } from "react";
import { usePinOrigin } from "@/hooks/use-pin-origin";
import { draftAt } from "@/lib/spotForm/spotDraft";
import { SpotForm } from "./SpotForm";

export function NewSpot(): ReactNode {
  const origin = usePinOrigin();
  const [start] = useState(() => origin && draftAt(origin));
  return start ? <SpotForm start={start} origin={origin} /> : <Redirect href="/" />;
}
