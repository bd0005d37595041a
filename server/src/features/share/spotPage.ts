import { endpointUrl } from "@/core/api/endpoint";
import { photosApi } from "@/core/api/photos";
import type { Spot } from "@/core/api/spots";
import { formatCoordinates } from "@/core/geo";
import { t } from "@/core/i18n";
import { accessAdvice, accessLabel } from "@/core/pickingAccess";
import { glyphOf } from "@/core/plants/glyphs";
import { adviceOrigin, plantAdvice, poisonWarning } from "@/core/plants/plantAdvice";
import { plantOfSpot } from "@/core/plants/spotPlant";
import { formatAverage } from "@/core/ratings";
import { formatSeason, monthName, MONTHS } from "@/core/seasons";
import { markedIfPoisonous, safetyAdvice, snackLabel, spotTitle, yieldLabels } from "@/core/snacks";
import { descriptionOf } from "@/core/spotDescription";
import { DAY_MS, shiftedBy, utcDayOf } from "@/core/time";
import { markedStateOf, sightingPhrase } from "@/core/visits";
import type { Context } from "../../context";
import type { PageHead } from "../../pages/renderPage";
import { namePlace } from "../places/placeNames";
import { directionsLink } from "./directionsLink";

function mapLinks(spot: Spot): Record<string, string> {
  const [lat, lng] = [spot.lat.toFixed(6), spot.lng.toFixed(6)];
  return {
    "Google Maps": `https://www.google.com/maps/search/?api=1&query=${lat}%2C${lng}`,
    "Apple Maps": `https://maps.apple.com/?ll=${lat},${lng}&q=${encodeURIComponent(snackLabel(spot.snackType))}`,
  };
}

/** What the "spot" template shows. */
export function spotPage(
  { settings, regionStore, now }: Context,
  spot: Spot,
): PageHead & Record<string, unknown> {
  const { id, snackType, seasonMonths } = spot;
  const description = descriptionOf(spot);
  const name = spotTitle(spot);
  const glyph = glyphOf(spot);
  const plant = plantOfSpot(spot);
  const place = namePlace(regionStore.regions(), spot);
  const photos = spot.photoIds.map((photoId) =>
    endpointUrl(photosApi.getPhoto, { params: { id, photoId } }),
  );
  // The reader's time zone is unknown, so days are counted by the sun at the spot.
  const today = utcDayOf(shiftedBy(now(), (spot.lng / 360) * DAY_MS));
  return {
    title: markedIfPoisonous(place ? `${name} · ${place}` : name, spot),
    preview: {
      description,
      image: settings.PUBLIC_URL + (photos[0] ?? `/glyphs/${glyph}.png`),
      url: `${settings.PUBLIC_URL}/s/${id}`,
    },
    name,
    place,
    subtitle: [name !== snackLabel(snackType) && snackLabel(snackType), place]
      .filter(Boolean)
      .join(" · "),
    snackType,
    glyph,
    poisonWarning: poisonWarning(spot),
    plant: plant && plantAdvice(plant),
    adviceOrigin: adviceOrigin(),
    description,
    photos,
    lastVisit: spot.lastVisit && {
      phrase: sightingPhrase(spot.lastVisit, today),
      look: markedStateOf(spot, now()) ?? "",
    },
    access: { label: accessLabel(spot.access), advice: accessAdvice(spot.access) },
    seasonLabel: spot.seasonIsUsual ? t("Usual season") : t("Season"),
    season: formatSeason(seasonMonths),
    months: MONTHS.map((month) => ({
      initial: monthName(month)[0],
      isRipe: seasonMonths.includes(month),
    })),
    yieldLabel: spot.yieldIsKnown && yieldLabels()[spot.yield],
    average: formatAverage(spot),
    ratings: t("{count, plural, one {# rating} other {# ratings}}", { count: spot.ratingCount }),
    coordinates: formatCoordinates(spot),
    origin: spot.credit
      ? t("Source: {credit}", { credit: spot.credit })
      : spot.author
        ? t("Added by @{handle}", { handle: spot.author.handle })
        : t("Added by a former forager"),
    advice: safetyAdvice(snackType),
    directions: directionsLink(spot),
    mapLinks: mapLinks(spot),
  };
}
