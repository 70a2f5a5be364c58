import type { Restaurant } from '@/src/types/restaurant';

/** What the restaurant lacks for publishing, in the owner's words. Empty if it lacks nothing. */
export function listMissingRequirements(
  restaurant: Pick<Restaurant, 'lat' | 'logoUrl' | 'coverUrl'>,
): string[] {
  const requirements = [];
  if (restaurant.lat === null) requirements.push('a map location');
  if (!restaurant.logoUrl && !restaurant.coverUrl) requirements.push('a logo or cover photo');
  return requirements;
}
