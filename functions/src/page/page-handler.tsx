import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { constants, gzipSync } from 'node:zlib';

import type { Response } from 'express';
import type { Firestore } from 'firebase-admin/firestore';
import type { Request } from 'firebase-functions/https';
import type { ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

import { isDocumentId } from '@/functions/src/callable';
import { IMMUTABLE_CACHE_CONTROL } from '@/functions/src/images/get-image';
import { buildDinerPage } from '@/src/lib/diner/diner-page';
import { getDefaultPageBaseUrl, getPageUrl } from '@/src/lib/diner/links';
import type { DisplaySettings } from '@/src/types/display';
import type { Restaurant } from '@/src/types/restaurant';

import { createCachedLoader } from './load-records';
import { FunctionsUrlContext, NotFoundPage } from './page-document';
import { RestaurantPage } from './restaurant-page';
import { FONT_FILE_NAMES, STYLE_SHEET } from './style-sheet';

export interface PageSettings {
  /** Returns the base URL at which the sender of `request` reaches the functions. */
  getFunctionsUrl(request: Request): string;
  /** The default is the URL of `getRestaurantPage` itself. */
  pageBaseUrl?: string;
  /** The Follow link replaces `{restaurantId}` in this template, and is omitted without it. */
  dinerAppUrl?: string;
}

const DEFAULT_LOCALE = 'en-GB';
/** The list is fixed, because `formatPrice` caches one format for each locale. */
const PAGE_LOCALES =
  `${DEFAULT_LOCALE} en-US en-AU en-CA en-IN en-NZ da de es fr id it ja nb nl pl pt sv th tr`.split(
    ' ',
  );
const STYLE_SHEET_HASH = createHash('sha256').update(STYLE_SHEET).digest('base64');

/** A restaurant has no locale, so numbers and the clock follow the diner's `Accept-Language`. */
function getDisplaySettings(request: Request, { currency, timeZone }: Restaurant): DisplaySettings {
  const locale = request.acceptsLanguages(PAGE_LOCALES) || DEFAULT_LOCALE;
  const { hour12 } = new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions();
  return { currency, timeZone, locale, uses24HourClock: !hour12 };
}

function sendPage(
  request: Request,
  response: Response,
  functionsUrl: string,
  page: ReactNode,
): void {
  const html = `<!doctype html>${renderToStaticMarkup(<FunctionsUrlContext value={functionsUrl}>{page}</FunctionsUrlContext>)}`;
  response.type('html').set({
    'Cache-Control': 'no-cache',
    'Content-Security-Policy': `default-src 'none'; img-src ${functionsUrl}/getImage/; font-src 'self'; style-src 'sha256-${STYLE_SHEET_HASH}'; base-uri 'none'; form-action 'none'`,
    'Referrer-Policy': 'no-referrer',
    'X-Content-Type-Options': 'nosniff',
    Vary: 'Accept-Encoding, Accept-Language',
  });
  // Cloud Functions does not compress a response itself.
  if (request.acceptsEncodings('gzip')) {
    response
      .set('Content-Encoding', 'gzip')
      .send(gzipSync(html, { level: constants.Z_BEST_SPEED }));
  } else response.send(html);
}

/** Creates the handler of `GET /{restaurantId}[?promotion={id}]` and of the page's font files. */
export function createPageHandler(
  db: Firestore,
  { getFunctionsUrl, pageBaseUrl, dinerAppUrl }: PageSettings,
): (request: Request, response: Response) => Promise<void> {
  const loadRecords = createCachedLoader(db);

  return async (request, response) => {
    const resourceName = request.path.split('/').filter(Boolean).at(-1) ?? '';
    if (Object.values(FONT_FILE_NAMES).includes(resourceName)) {
      const font = await readFile(require.resolve(`@fontsource/kanit/files/${resourceName}`));
      response
        .set({ 'Content-Type': 'font/woff2', 'Cache-Control': IMMUTABLE_CACHE_CONTROL })
        .send(font);
      return;
    }

    const functionsUrl = getFunctionsUrl(request);
    const records = isDocumentId(resourceName) ? await loadRecords(resourceName) : undefined;
    if (!records) {
      sendPage(request, response.status(404), functionsUrl, <NotFoundPage />);
      return;
    }

    const page = buildDinerPage(
      records,
      new Date(),
      getDisplaySettings(request, records.restaurant),
    );
    const sharedPromotion = page.promotionSections
      .flatMap(({ promotions }) => promotions)
      .find(({ id }) => id === request.query.promotion);
    const pageProps = {
      page,
      sharedPromotion,
      pageUrl: getPageUrl(
        pageBaseUrl || getDefaultPageBaseUrl(functionsUrl),
        resourceName,
        sharedPromotion?.id,
      ),
      followUrl: dinerAppUrl?.replaceAll('{restaurantId}', resourceName),
    };
    sendPage(request, response, functionsUrl, <RestaurantPage {...pageProps} />);
  };
}
