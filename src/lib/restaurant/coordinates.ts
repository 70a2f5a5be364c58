import { normalizeDigits } from '@/src/lib/text';
import type { Coordinates } from '@/src/types/restaurant';

const DECIMAL_PAIR_PATTERN = /^([+-]?\d+[.,]\d+)°?[,; ]+([+-]?\d+[.,]\d+)°?$/;
const DMS_ANGLE_PATTERN = String.raw`([\d.]+)°? ?(?:([\d.]+)['′’] ?)?(?:([\d.]+)(?:"|′′|”) ?)?`;
const DMS_PAIR_PATTERN = new RegExp(`^${DMS_ANGLE_PATTERN}([NS])[,; ]*${DMS_ANGLE_PATTERN}([EW])$`);

function convertDmsToDegrees([degrees, minutes = '0', seconds = '0', direction]: string[]): number {
  if (Number(minutes) >= 60 || Number(seconds) >= 60) return NaN;
  const sign = direction === 'S' || direction === 'W' ? -1 : 1;
  return sign * (Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600);
}

function parseAngles(text: string): number[] {
  const dmsMatch = DMS_PAIR_PATTERN.exec(text);
  if (dmsMatch) {
    return [dmsMatch.slice(1, 5), dmsMatch.slice(5)].map(convertDmsToDegrees);
  }
  const decimalAngles = DECIMAL_PAIR_PATTERN.exec(text)?.slice(1) ?? [];
  return decimalAngles.map((angle) => Number(angle.replace(',', '.')));
}

/** Parses the formats of map apps: `51.5, -0.12`, `51.5° N, 0.12° W` and `51°30'0"N 0°7'12"W`. */
export function parseCoordinates(text: string): Coordinates | null {
  const normalizedText = normalizeDigits(text).replace(/[()]/g, '').replaceAll('−', '-');
  const [lat = NaN, lng = NaN] = parseAngles(normalizedText.toUpperCase());
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}

/** Uses the equirectangular approximation of distance, which is sufficient for sorting. */
export function sortPointsByDistance<TPoint extends Coordinates>(
  points: TPoint[],
  origin: Coordinates | null,
): TPoint[] {
  if (!origin) return points;
  const longitudeScale = Math.cos((origin.lat * Math.PI) / 180);
  const getDistance = ({ lat, lng }: Coordinates): number =>
    Math.hypot(lat - origin.lat, (lng - origin.lng) * longitudeScale);
  return [...points].sort((first, second) => getDistance(first) - getDistance(second));
}
