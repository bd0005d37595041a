import type { Bbox, LatLng } from "@/core/geo";
import { middleRange } from "@/core/lists";
import type { Context } from "../../context";
import { spots } from "../../db/tables/spots";
import { canSeeSpot } from "../../policy/spotSight";

const SAMPLE_SIZE = 300;
/** Spots farther apart than this belong to different towns. */
const REACH_DEGREES = 0.5;
/** At each side, so that a few strays do not shrink the town to a dot. */
const SHARE_LEFT_OUT = 0.05;

function busiestArea(points: LatLng[]): Bbox {
  const around = ({ lat, lng }: LatLng): LatLng[] =>
    points.filter(
      (other) => Math.max(Math.abs(other.lat - lat), Math.abs(other.lng - lng)) < REACH_DEGREES,
    );
  const crowd = points
    .map(around)
    .reduce((most, each) => (each.length > most.length ? each : most));
  const [lngs, lats] = [crowd.map(({ lng }) => lng), crowd.map(({ lat }) => lat)];
  const [west, east] = middleRange(lngs, SHARE_LEFT_OUT);
  const [south, north] = middleRange(lats, SHARE_LEFT_OUT);
  return [west, south, east, north];
}

export async function findHomeArea({ db, regionStore }: Context): Promise<Bbox | null> {
  // Ids are as good as random, so the first ones are a fair sample.
  const sample = await db
    .select({ lat: spots.lat, lng: spots.lng })
    .from(spots)
    .where(canSeeSpot(null))
    .orderBy(spots.id)
    .limit(SAMPLE_SIZE);
  return sample.length > 0 ? busiestArea(sample) : (regionStore.regions()[0]?.bbox ?? null);
}
