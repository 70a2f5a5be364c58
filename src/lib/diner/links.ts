import { normalizeDigits } from '@/src/lib/text';
import type { Restaurant } from '@/src/types/restaurant';

export interface ContactLink {
  kind: 'address' | 'phone' | 'website';
  text: string;
  url: string;
}

export function getDefaultPageBaseUrl(functionsUrl: string): string {
  return `${functionsUrl}/getRestaurantPage`;
}

export function getPromotionAnchor(promotionId: string): string {
  return `promotion-${encodeURIComponent(promotionId)}`;
}

/** The `promotion` parameter selects the Open Graph tags, and the fragment scrolls to the promotion. */
export function getPageUrl(
  pageBaseUrl: string,
  restaurantId: string,
  promotionId?: string,
): string {
  const pageUrl = `${pageBaseUrl.replace(/\/$/, '')}/${restaurantId}`;
  return promotionId
    ? `${pageUrl}?promotion=${encodeURIComponent(promotionId)}#${getPromotionAnchor(promotionId)}`
    : pageUrl;
}

/** A comma makes the dialler pause before it dials an extension. */
function getPhoneUrl(phone: string): string {
  return `tel:${normalizeDigits(phone)
    .replace(/[a-z#;]+/gi, ',')
    .replace(/[^\d+,]/g, '')}`;
}

export function listContactLinks({
  address,
  lat,
  lng,
  phone,
  websiteUrl,
}: Restaurant): ContactLink[] {
  const mapQuery = encodeURIComponent(lat === null ? address : `${lat},${lng}`);
  const links: ContactLink[] = [
    {
      kind: 'address',
      text: address,
      url: `https://www.google.com/maps/search/?api=1&query=${mapQuery}`,
    },
  ];
  // In "+44 (0)20…", the zero is dialled only without the country code.
  if (phone) {
    links.push({
      kind: 'phone',
      text: phone,
      url: getPhoneUrl(phone.replace(/^(\+[\d ]+)\(0\)/, '$1')),
    });
  }
  if (websiteUrl) {
    links.push({
      kind: 'website',
      text: websiteUrl.replace(/^https?:\/\/|\/$/g, ''),
      url: websiteUrl,
    });
  }
  return links;
}
