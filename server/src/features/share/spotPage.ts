import { endpointUrl } from "@/core/api/endpoint";
import { FORMER_FORAGER } from "@/core/api/foragers";
import { photosApi } from "@/core/api/photos";
import type { Spot } from "@/core/api/spots";
import { formatCoordinates } from "@/core/geo";
import { averageRating } from "@/core/ratings";
import { formatSeason, monthName, MONTHS } from "@/core/seasons";
import { safetyAdvice, snackLabel, spotTitle, YIELD_LABELS } from "@/core/snacks";
import { countOf } from "@/core/text";
import type { Context } from "../../context";
import type { PageHead } from "../../pages/renderPage";
import { namePlace } from "../places/placeNames";

function mapLinks(spot: Spot): Record<string, string> {
  const [lat, lng] = [spot.lat.toFixed(6), spot.lng.toFixed(6)];
  return {
    "Google Maps": `https://www.google.com/maps/search/?api=1&query=${lat}%2C${lng}`,
    "Apple Maps": `https://maps.apple.com/?ll=${lat},${lng}&q=${snackLabel(spot.snackType)}`,
  };
}

/** What the "spot" template shows. */
export function spotPage(
  { settings, regionStore }: Context,
  spot: Spot,
): PageHead & Record<string, unknown> {
  const { id, snackType, description, seasonMonths } = spot;
  const name = spotTitle(spot);
  const place = namePlace(regionStore.regions(), spot);
  const photos = spot.photoIds.map((photoId) =>
    endpointUrl(photosApi.getPhoto, { params: { id, photoId } }),
  );
  return {
    title: place ? `${name} · ${place}` : name,
    preview: {
      description,
      image: settings.PUBLIC_URL + (photos[0] ?? `/glyphs/${snackType}.png`),
      url: `${settings.PUBLIC_URL}/s/${id}`,
    },
    name,
    place,
    subtitle: [spot.plantName && snackLabel(snackType), place].filter(Boolean).join(" · "),
    snackType,
    description,
    photos,
    seasonLabel: spot.seasonIsUsual ? "Usual season" : "Season",
    season: formatSeason(seasonMonths),
    months: MONTHS.map((month) => ({
      initial: monthName(month)[0],
      isRipe: seasonMonths.includes(month),
    })),
    yieldLabel: YIELD_LABELS[spot.yield],
    average: averageRating(spot)?.toFixed(1),
    ratings: countOf(spot.ratingCount, "rating"),
    coordinates: formatCoordinates(spot),
    origin: spot.credit
      ? `Source: ${spot.credit}`
      : `Added by ${spot.author ? `@${spot.author.handle}` : `a ${FORMER_FORAGER}`}`,
    advice: safetyAdvice(snackType),
    mapLinks: mapLinks(spot),
  };
}
