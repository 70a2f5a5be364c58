import type { ReactNode } from 'react';

import { ALLERGEN_ADVICE, type DinerCategory, type DinerDish } from '@/src/lib/diner/diner-menu';

import { Photo } from './page-document';

function DishItem({ dish }: { dish: DinerDish }): ReactNode {
  return (
    <li className="dish row">
      <div className="text">
        <h3 dir="auto">{dish.name}</h3>
        {dish.description && (
          <p className="muted" dir="auto">
            {dish.description}
          </p>
        )}
        {dish.dietaryLabels.length > 0 && <p className="diet">{dish.dietaryLabels.join(' · ')}</p>}
        {dish.allergenText && <p className="muted">{dish.allergenText}</p>}
        <p className="prices">
          {dish.prices.map(({ sizeLabel, price, normalPrice }) => (
            <span key={sizeLabel}>
              {sizeLabel && `${sizeLabel} `}
              <b className={normalPrice ? 'reduced' : undefined}>{price}</b>
              {normalPrice && (
                <span className="muted">
                  {' '}
                  was <s>{normalPrice}</s>
                </span>
              )}
            </span>
          ))}
          {dish.promotionTitles.map((title) => (
            <span key={title} className="badge">
              {title}
            </span>
          ))}
        </p>
      </div>
      <Photo imageUrl={dish.imageUrl} width={200} />
    </li>
  );
}

export function MenuSectionList({ categories }: { categories: DinerCategory[] }): ReactNode {
  return (
    <div id="menu">
      <nav aria-label="Menu categories">
        {categories.map(({ id, name }, index) => (
          <a key={id} href={`#category-${index}`}>
            {name}
          </a>
        ))}
      </nav>
      <p className="muted">{ALLERGEN_ADVICE}</p>
      {categories.map(({ id, name, servingText, dishes }, index) => (
        <section key={id} id={`category-${index}`}>
          <h2 dir="auto">{name}</h2>
          {servingText && <p className="muted">{servingText}</p>}
          <ul>
            {dishes.map((dish) => (
              <DishItem key={dish.id} dish={dish} />
            ))}
          </ul>
        </section>
      ))}
    </div>
  );
}
