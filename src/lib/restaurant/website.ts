import Joi from 'joi';

import { MAX_LENGTH } from '@/src/lib/limits';

const websiteSchema = Joi.string()
  .uri({ scheme: ['http', 'https'], encodeUri: true, domain: { tlds: false } })
  .max(MAX_LENGTH.websiteUrl);

/** Adds `https://` to text without a scheme. Returns null unless the result is an http or https URL. */
export function parseWebsiteUrl(text: string): string | null {
  const [, scheme = 'https:', rest = ''] =
    /^([a-z]+:)?(?:\/\/)?([^\s/@]+(?:\/\S*)?)$/i.exec(text.trim()) ?? [];
  const { value, error } = websiteSchema.validate(`${scheme.toLowerCase()}//${rest}`);
  return error ? null : value;
}
