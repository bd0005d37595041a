import { endpointUrl } from "@/core/api/endpoint";
import type { Leg } from "@/core/api/plans";
import { availableSpots, routesApi, type SavedRoute } from "@/core/api/routes";
import { formatDistance } from "@/core/format/distance";
import { formatDuration } from "@/core/format/duration";
import { capitalised, formatDateTime, t } from "@/core/i18n";
import { glyphOf } from "@/core/plants/glyphs";
import { hazardAdvice, hazardsOf, modeLabel } from "@/core/routeWords";
import { markedIfPoisonous, safetyAdvice, spotTitle } from "@/core/snacks";
import { descriptionOf } from "@/core/spotDescription";
import type { Context } from "../../context";
import type { PageHead } from "../../pages/renderPage";
import { namePlace } from "../places/placeNames";
import { directionsLink } from "./directionsLink";
import { drawRoute } from "./routePicture";

function travelText({ durationS, distanceM }: Pick<Leg, "durationS" | "distanceM">): string {
  return `${formatDuration(durationS)} · ${formatDistance(distanceM, "metric")}`;
}

function startText(startsAt: string, timeZone: string): string {
  const start = formatDateTime(new Date(startsAt), {
    weekday: "long",
    day: "numeric",
    month: "long",
    year: "numeric",
    hour: "numeric",
    minute: "2-digit",
    timeZone,
    timeZoneName: "short",
  });
  return capitalised(start);
}

/** What the "route" template shows, of a route as a guest reads it. */
export function routePage(
  { settings, regionStore }: Context,
  route: SavedRoute,
  timeZone: string,
): PageHead & Record<string, unknown> {
  const { id, name, legs, durationS, distanceM, startsAt } = route;
  const regions = regionStore.regions();
  const spots = availableSpots(route.stops);
  const first = spots.at(0);
  const start = startsAt && startText(startsAt, timeZone);
  const facts = [
    modeLabel(route.mode),
    t("{count, plural, one {# stop} other {# stops}}", { count: spots.length }),
    ...(durationS !== null && distanceM !== null ? [travelText({ durationS, distanceM })] : []),
  ].join(" · ");
  const hasMushrooms = spots.some(({ snackType }) => snackType === "mushroom");
  const wayBack = legs.at(spots.length - 1);
  return {
    title: name,
    stylesheet: "route.css",
    preview: {
      description: start ? `${start} · ${facts}` : facts,
      image: `${settings.PUBLIC_URL}/glyphs/${first ? glyphOf(first) : "plum"}.png`,
      url: `${settings.PUBLIC_URL}/r/${id}`,
    },
    start,
    facts,
    handle: route.sharedBy?.handle,
    place: first && namePlace(regions, first),
    leavesOutStart: route.startFromHere && legs.length > 0,
    picture: first && drawRoute(regions, spots, legs),
    stops: spots.map((spot, index) => ({
      link: `/s/${spot.id}`,
      name: markedIfPoisonous(spotTitle(spot), spot),
      isPoisonous: spot.isPoisonous,
      glyph: glyphOf(spot),
      description: descriptionOf(spot),
      way: index > 0 && travelText(legs[index - 1]),
    })),
    wayBack: wayBack && travelText(wayBack),
    cautions: [
      ...new Set(legs.flatMap(hazardsOf).map(hazardAdvice)),
      ...(legs.some((leg) => leg.estimated) ? [t("Includes an estimate")] : []),
    ],
    hasMushrooms,
    advice: safetyAdvice(hasMushrooms ? "mushroom" : "other"),
    directions: first && directionsLink(first),
    gpx: legs.length > 0 && endpointUrl(routesApi.exportRoute, { params: { id } }),
  };
}
