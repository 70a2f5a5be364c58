import { use, type ReactNode } from 'react';

import type { DinerPage, DinerPromotion, HoursRow } from '@/src/lib/diner/diner-page';
import { getPromotionAnchor } from '@/src/lib/diner/links';
import { getThumbnailUrl, LINK_PREVIEW_WIDTH } from '@/src/lib/images';

import { MenuSectionList } from './menu-section';
import { FunctionsUrlContext, PageDocument, Photo } from './page-document';

function HoursList({ rows, className }: { rows: HoursRow[]; className?: string }): ReactNode {
  return (
    <dl className={className}>
      {rows.map(({ label, text }) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>{text}</dd>
        </div>
      ))}
    </dl>
  );
}

function PromotionItem({ promotion }: { promotion: DinerPromotion }): ReactNode {
  const { id, imageUrl, highlight, title, benefit, scheduleText, details } = promotion;
  return (
    <li id={getPromotionAnchor(id)} className="card row">
      {imageUrl ? (
        <Photo imageUrl={imageUrl} width={200} />
      ) : (
        <p className="highlight" aria-hidden>
          <b>{highlight.headline}</b>
          {highlight.caption}
        </p>
      )}
      <div className="text">
        <h3 dir="auto">{title}</h3>
        <p>{benefit}</p>
        {[scheduleText, ...details].map((text, index) => (
          <p key={index} className="muted" dir="auto">
            {text}
          </p>
        ))}
      </div>
    </li>
  );
}

function ProfileHeader({
  page,
  followUrl,
}: Pick<RestaurantPageProps, 'page' | 'followUrl'>): ReactNode {
  return (
    <header>
      {page.coverUrl ? (
        <Photo imageUrl={page.coverUrl} width={800} className="cover" />
      ) : (
        <div className="cover" />
      )}
      <div className="profile">
        <Photo imageUrl={page.logoUrl} width={200} className="logo" />
        <h1 dir="auto">{page.name}</h1>
        {page.cuisineText && <p className="muted">{page.cuisineText}</p>}
        <p className={page.openingState.isOpen ? 'badge open' : 'badge closed'}>
          {page.openingState.text}
        </p>
        {page.todayNote && <p className="special">{page.todayNote}</p>}
        {page.description && <p dir="auto">{page.description}</p>}
        <p className="links">
          {page.contactLinks.map(({ kind, text, url }) => (
            <a key={kind} href={url} rel="nofollow">
              {text}
            </a>
          ))}
        </p>
        <p className="buttons">
          {page.categories.length > 0 && <a href="#menu">See the menu</a>}
          {followUrl && <a href={followUrl}>Follow</a>}
        </p>
      </div>
    </header>
  );
}

interface RestaurantPageProps {
  page: DinerPage;
  pageUrl: string;
  followUrl: string | undefined;
  /** A link preview shows this promotion instead of the restaurant. */
  sharedPromotion: DinerPromotion | undefined;
}

function OpenGraphTags({ page, pageUrl, sharedPromotion }: RestaurantPageProps): ReactNode {
  const description = sharedPromotion
    ? `${sharedPromotion.benefit} · ${page.name}`
    : page.description || 'Menu, offers and opening hours';
  const imageUrl = getThumbnailUrl(
    use(FunctionsUrlContext),
    sharedPromotion?.imageUrl ?? page.coverUrl ?? page.logoUrl,
    LINK_PREVIEW_WIDTH,
  );
  return (
    <>
      <meta name="description" content={description} />
      <meta property="og:type" content="website" />
      <meta property="og:url" content={pageUrl} />
      <meta property="og:title" content={sharedPromotion?.title ?? page.name} />
      <meta property="og:description" content={description} />
      {imageUrl && <meta property="og:image" content={imageUrl} />}
    </>
  );
}

export function RestaurantPage(props: RestaurantPageProps): ReactNode {
  const { page } = props;
  return (
    <PageDocument title={page.name} metaTags={<OpenGraphTags {...props} />}>
      <ProfileHeader {...props} />
      <main>
        <div className="card hours">
          <details>
            <summary>Opening hours</summary>
            <HoursList rows={page.weeklyHours} />
          </details>
          {page.specialHours.length > 0 && (
            <HoursList rows={page.specialHours} className="special" />
          )}
        </div>
        {page.promotionSections.map(({ title, promotions }) => (
          <section key={title} className="promotions">
            <h2>{title}</h2>
            <ul>
              {promotions.map((promotion) => (
                <PromotionItem key={promotion.id} promotion={promotion} />
              ))}
            </ul>
          </section>
        ))}
        {page.categories.length > 0 && <MenuSectionList categories={page.categories} />}
      </main>
      <footer className="muted">Made with Platebell</footer>
    </PageDocument>
  );
}
