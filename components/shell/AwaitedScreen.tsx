import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { QueryState } from "../ui/QueryState";
import { Screen } from "../ui/Screen";

/** Stands where a screen will be once its code has arrived. */
export function AwaitedScreen({ code }: { code: UseQueryResult }): ReactNode {
  return (
    <Screen title="Plumward">
      <QueryState query={code} />
    </Screen>
  );
}
