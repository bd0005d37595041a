const KMH_PER_UNIT: Record<string, number> = { "km/h": 1, mph: 1.609344, knots: 1.852 };
const WALKING_PACE_KMH = 6;

/** A `maxspeed` in km/h. Values such as "none", "signals" and "DE:urban" give no figure. */
export function parseMaxspeed(value: string | undefined): number | undefined {
  if (value === undefined) return undefined;
  if (value === "walk") return WALKING_PACE_KMH;
  const [, amount, unit = "km/h"] = /^(\d+(?:\.\d+)?) ?(km\/h|mph|knots)?$/.exec(value) ?? [];
  return Number(amount) * KMH_PER_UNIT[unit] || undefined;
}

const DURATION_FORMATS = [
  /^(?<minutes>\d+)$/,
  /^(?<hours>\d+):(?<minutes>\d\d?)(?::(?<seconds>\d\d?))?$/,
  /^P(?:(?<days>\d+)D)?(?:T(?:(?<hours>\d+)H)?(?:(?<minutes>\d+)M)?(?:(?<seconds>\d+)S)?)?$/,
];

/** A `duration` in seconds, from mm, hh:mm, hh:mm:ss or ISO 8601. */
export function parseDuration(value = ""): number | undefined {
  const parts = DURATION_FORMATS.map((format) => format.exec(value)?.groups).find(Boolean);
  const { days = 0, hours = 0, minutes = 0, seconds = 0 } = parts ?? {};
  return ((+days * 24 + +hours) * 60 + +minutes) * 60 + +seconds || undefined;
}

const METRES_PER_UNIT: Record<string, number> = { m: 1, cm: 0.01, ft: 0.3048, "'": 0.3048 };
const TONNES_PER_UNIT: Record<string, number> = { t: 1, kg: 0.001, st: 0.907, lbs: 0.000454 };

/** A width or height in metres, from "1.5", "1,5 m", "150 cm" or 5'6". Anything else is no limit. */
export function parseSizeLimit(value: string | undefined): number {
  const inches = Number(value && /' ?(\d+)"$/.exec(value)?.[1]) || 0;
  return amountIn(value, METRES_PER_UNIT) + inches * 0.0254;
}

/** A weight in tonnes. */
export function parseWeightLimit(value: string | undefined): number {
  return amountIn(value, TONNES_PER_UNIT);
}

function amountIn(value: string | undefined, perUnit: Record<string, number>): number {
  const [, amount, unit] = (value && /^(\d+(?:[.,]\d+)?) ?([a-z]+|')?/.exec(value)) || [];
  return Number(amount?.replace(",", ".")) * (unit ? perUnit[unit] : 1) || Infinity;
}
