import plusCodes from "pluscodes";
import { positionSchema } from "@/core/api/fields";
import type { LatLng } from "@/core/geo";

const DIGIT = "[2-9CFGHJMPQRVWX]";
const PLUS_CODE = new RegExp(
  `(?:^|/)((?:${DIGIT}{2}){2,4}\\+${DIGIT}{2})(${DIGIT}{0,5})(?:[\\s,]+(.*))?$`,
);
const FULL_CODE_DIGITS = 8;

/**
 * Reads "8FVF4GRC+CC", or a short code such as "4GRC+CC Vaduz". A short one needs a position within
 * some 40 km, which `locate` gives for the words after it.
 */
export function parsePlusCode(
  text: string,
  locate: (locality: string | undefined) => LatLng | undefined,
): LatLng | undefined {
  // `expand` takes exactly two digits after the plus, so any more are put back afterwards.
  const [, code, finerDigits, locality] = PLUS_CODE.exec(text.toUpperCase()) ?? [];
  if (!code) return undefined;
  const near = code.indexOf("+") < FULL_CODE_DIGITS && locate(locality);
  const fullCode = near
    ? plusCodes.expand(code, { latitude: near.lat, longitude: near.lng })
    : code;
  const centre =
    fullCode?.indexOf("+") === FULL_CODE_DIGITS && plusCodes.decode(fullCode + finerDigits);
  return centre
    ? positionSchema.safeParse({ lat: centre.latitude, lng: centre.longitude }).data
    : undefined;
}
