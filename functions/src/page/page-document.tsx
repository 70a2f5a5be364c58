import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';

import { getThumbnailUrl } from '@/src/lib/images';
import { colors } from '@/src/lib/palette';
import type { ThumbnailWidth } from '@/src/types/image';

import { STYLE_SHEET } from './style-sheet';

/** The value is the base URL of the functions, under which `getImage` serves the photos. */
export const FunctionsUrlContext = createContext('');

interface PhotoProps {
  imageUrl: string | null;
  width: ThumbnailWidth;
  className?: string;
}

/** Renders nothing for an image that the project does not store. `alt` is empty because a heading names each photo. */
export function Photo({ imageUrl, width, className }: PhotoProps): ReactNode {
  const source = getThumbnailUrl(use(FunctionsUrlContext), imageUrl, width);
  return source && <img src={source} alt="" loading="lazy" className={className} />;
}

export function PageDocument({
  title,
  metaTags,
  children,
}: PropsWithChildren<{ title: string; metaTags?: ReactNode }>): ReactNode {
  return (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content={colors.primaryDark} />
        <title>{title}</title>
        {metaTags}
        <style>{STYLE_SHEET}</style>
      </head>
      <body>{children}</body>
    </html>
  );
}

export function NotFoundPage(): ReactNode {
  return (
    <PageDocument title="Page not available">
      <div className="cover" />
      <main className="message">
        <h1>This page is not available</h1>
        <p>Check the link, or ask the staff for a menu.</p>
      </main>
    </PageDocument>
  );
}
