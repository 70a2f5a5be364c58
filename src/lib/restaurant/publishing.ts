import type { Restaurant } from '@/src/types/restaurant';

/** Lists the unmet requirements for publishing, as text for the owner. */
export function listMissingRequirements(
  restaurant: Pick<Restaurant, 'lat' | 'logoUrl' | 'coverUrl'>,
): string[] {
  const requirements = [];
  if (restaurant.lat === null) requirements.push('a map location');
  if (!restaurant.logoUrl && !restaurant.coverUrl) requirements.push('a logo or cover photo');
  return requirements;
}
