import { sql, type SQL } from "drizzle-orm";
import type { Spot } from "@/core/api/spots";
import { namesPoisonousPlant } from "@/core/plants/spotPlant";
import { fromSeasonMask } from "@/core/seasons";
import { foragerColumns, toForager } from "../../db/foragerView";
import { photos } from "../../db/tables/photos";
import { likes, ratings } from "../../db/tables/reactions";
import { spots, spotSources, type SpotRow } from "../../db/tables/spots";
import type { ViewerRef } from "../../policy/spotSight";

/** What an export and the API both say of a spot. */
export const FACT_COLUMNS = {
  id: spots.id,
  lat: spots.lat,
  lng: spots.lng,
  snackType: spots.snackType,
  plantId: spots.plantId,
  plantName: spots.plantName,
  description: spots.description,
  yield: spots.yield,
  yieldIsKnown: spots.yieldIsKnown,
  access: spots.access,
  seasonMask: spots.seasonMask,
  seasonIsUsual: spots.seasonIsUsual,
  visibility: spots.visibility,
  groupId: spots.groupId,
  ratingSum: spots.ratingSum,
  ratingCount: spots.ratingCount,
  createdAt: spots.createdAt,
};

const SHOWN_COLUMNS = {
  ...FACT_COLUMNS,
  lastState: spots.lastState,
  lastSeenOn: spots.lastSeenOn,
  status: spots.status,
  authorId: spots.authorId,
  likeCount: spots.likeCount,
  updatedAt: spots.updatedAt,
};

type Extras = Pick<Spot, "credit" | "photoIds" | "myStars" | "likedByMe">;

type SpotSelection = { spot: typeof SHOWN_COLUMNS; author: typeof foragerColumns } & {
  [Name in keyof Extras]: SQL<Extras[Name]>;
};

interface SelectedSpot extends Extras {
  spot: Pick<SpotRow, keyof typeof SHOWN_COLUMNS>;
  author: Parameters<typeof toForager>[0] | null;
}

/** Select this from `spots`, left-joined to their authors, for `toSpot`. */
export function spotSelection(viewer: ViewerRef): SpotSelection {
  return {
    spot: SHOWN_COLUMNS,
    author: foragerColumns,
    credit: sql<string | null>`(select ${spotSources.credit} from ${spotSources}
        where ${spotSources.id} = ${spots.sourceId})`,
    photoIds: sql<string[]>`array(select ${photos.id}::text from ${photos}
        where ${photos.spotId} = ${spots.id} and ${photos.visitId} is null
        order by ${photos.createdAt}, ${photos.id})`,
    myStars: sql<number | null>`(select ${ratings.stars} from ${ratings}
        where ${ratings.spotId} = ${spots.id} and ${ratings.userId} = ${viewer})`,
    likedByMe: sql<boolean>`exists (select from ${likes}
        where ${likes.spotId} = ${spots.id} and ${likes.userId} = ${viewer})`,
  };
}

export function toSpot({ spot, author, credit, photoIds, myStars, likedByMe }: SelectedSpot): Spot {
  return {
    id: spot.id,
    lat: spot.lat,
    lng: spot.lng,
    snackType: spot.snackType,
    plantId: spot.plantId,
    plantName: spot.plantName,
    isPoisonous: namesPoisonousPlant(spot),
    description: spot.description,
    yield: spot.yield,
    yieldIsKnown: spot.yieldIsKnown,
    access: spot.access,
    lastVisit:
      spot.lastState && spot.lastSeenOn ? { state: spot.lastState, seenOn: spot.lastSeenOn } : null,
    seasonMonths: fromSeasonMask(spot.seasonMask),
    seasonIsUsual: spot.seasonIsUsual,
    visibility: spot.visibility,
    groupId: spot.groupId,
    status: spot.status === "hidden" ? "hidden" : "active",
    authorId: spot.authorId,
    author: author && toForager(author),
    ratingSum: spot.ratingSum,
    ratingCount: spot.ratingCount,
    likeCount: spot.likeCount,
    credit,
    photoIds,
    myStars,
    likedByMe,
    createdAt: spot.createdAt.toISOString(),
    updatedAt: spot.updatedAt.toISOString(),
  };
}
