import type { ReactNode } from "react";
import { correctionsApi } from "@/core/api/corrections";
import { useApiPages } from "@/hooks/use-api-query";
import type { ShownSpot } from "@/lib/spots/spotShapes";
import { ShowMore } from "../ui/ShowMore";
import { CorrectionCard } from "./CorrectionCard";

const PAGE_SIZE = 3;

/** Those of a spot that the user proposed or may decide. */
export function OpenCorrections({ spot: { id, isWaiting } }: { spot: ShownSpot }): ReactNode {
  const query = useApiPages(
    correctionsApi.listCorrections,
    { params: { id }, query: { limit: PAGE_SIZE } },
    { enabled: !isWaiting, isKeptOffline: false, freshForMs: 0 },
  );
  return (
    <>
      {query.data?.map((correction) => (
        <CorrectionCard key={correction.id} correction={correction} />
      ))}
      <ShowMore query={query} />
    </>
  );
}
