import { sql, type SQL } from "drizzle-orm";
import type { Spot } from "@/core/api/spots";
import { namesPoisonousPlant } from "@/core/plants/spotPlant";
import { fromSeasonMask } from "@/core/seasons";
import { foragerColumns, toForager } from "../../db/foragerView";
import { photos } from "../../db/tables/photos";
import { likes, ratings } from "../../db/tables/reactions";
import { spots, spotSources, type SpotRow } from "../../db/tables/spots";
import type { ViewerRef } from "../../policy/spotSight";

type Extras = Pick<Spot, "credit" | "photoIds" | "myStars" | "likedByMe">;

type SpotSelection = { spot: typeof spots; author: typeof foragerColumns } & {
  [Name in keyof Extras]: SQL<Extras[Name]>;
};

interface SelectedSpot extends Extras {
  spot: SpotRow;
  author: Parameters<typeof toForager>[0] | null;
}

/** Select this from `spots`, left-joined to their authors, for `toSpot`. */
export function spotSelection(viewer: ViewerRef): SpotSelection {
  return {
    spot: spots,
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

export function toSpot({ spot, author, ...extras }: SelectedSpot): Spot {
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
    ...extras,
    createdAt: spot.createdAt.toISOString(),
    updatedAt: spot.updatedAt.toISOString(),
  };
}
