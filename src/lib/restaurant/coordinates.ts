import { normalizeDigits } from '@/src/lib/text';
import type { Coordinates } from '@/src/types/restaurant';

const DECIMAL_PAIR = /^([+-]?\d+[.,]\d+)°?[,; ]+([+-]?\d+[.,]\d+)°?$/;
const ANGLE = String.raw`([\d.]+)°? ?(?:([\d.]+)['′’] ?)?(?:([\d.]+)(?:"|′′|”) ?)?`;
const COMPASS_PAIR = new RegExp(`^${ANGLE}([NS])[,; ]*${ANGLE}([EW])$`);

function convertCompassAngle([degrees, minutes = '0', seconds = '0', direction]: string[]): number {
  if (Number(minutes) >= 60 || Number(seconds) >= 60) return NaN;
  const sign = direction === 'S' || direction === 'W' ? -1 : 1;
  return sign * (Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600);
}

function parseAngles(text: string): number[] {
  const compassMatch = COMPASS_PAIR.exec(text);
  if (compassMatch) {
    return [compassMatch.slice(1, 5), compassMatch.slice(5)].map(convertCompassAngle);
  }
  const decimalAngles = DECIMAL_PAIR.exec(text)?.slice(1) ?? [];
  return decimalAngles.map((angle) => Number(angle.replace(',', '.')));
}

/** Reads what map apps copy: `51.5, -0.12`, `51.5° N, 0.12° W` and `51°30'0"N 0°7'12"W`. */
export function parseCoordinates(text: string): Coordinates | null {
  const normalizedText = normalizeDigits(text).replace(/[()]/g, '').replaceAll('−', '-');
  const [lat = NaN, lng = NaN] = parseAngles(normalizedText.toUpperCase());
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}

/** Uses a flat-earth approximation, which is sufficient for ranking. */
export function sortByDistance<TPoint extends Coordinates>(
  points: TPoint[],
  origin: Coordinates | null,
): TPoint[] {
  if (!origin) return points;
  const longitudeScale = Math.cos((origin.lat * Math.PI) / 180);
  const getDistance = ({ lat, lng }: Coordinates): number =>
    Math.hypot(lat - origin.lat, (lng - origin.lng) * longitudeScale);
  return [...points].sort((first, second) => getDistance(first) - getDistance(second));
}
