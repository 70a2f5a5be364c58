// `geo-tz/all` is needed because the default export merges zones, such as Amsterdam into
// Europe/Brussels.
import { find } from 'geo-tz/all';
import Joi from 'joi';

export const coordinatesSchema = Joi.object({
  lat: Joi.number().strict().min(-90).max(90),
  lng: Joi.number().strict().min(-180).max(180),
});

export function findTimeZone(lat: number, lng: number): string {
  const [timeZone] = find(lat, lng);
  if (!timeZone) throw new RangeError(`No time zone at lat ${lat}, lng ${lng}.`);
  return timeZone;
}
