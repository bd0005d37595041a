import type { Waiting } from "@/core/api/review";
import type { Context } from "../../context";
import { countCorrectionCases } from "../corrections/correctionReads";
import { countGoneCases } from "../visits/goneSpots";
import { countCases } from "./reviewList";

export async function countWaiting({ db, now }: Context): Promise<Waiting> {
  const [reports, corrections, gone] = await Promise.all([
    countCases(db),
    countCorrectionCases(db, now()),
    countGoneCases(db),
  ]);
  return { reports, corrections, gone, total: reports + corrections + gone };
}
