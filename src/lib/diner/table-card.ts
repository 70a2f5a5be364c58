import { encode } from 'html-entities';
import { renderSVG } from 'uqr';

/** A scanner needs a blank border of four modules. */
export function renderQrCode(url: string): string {
  return renderSVG(url, { ecc: 'M', border: 4 });
}

/** Returns a sheet with four cards to cut out, which fits both A4 and Letter paper. */
export function renderTableCards(
  restaurantName: string,
  pageUrl: string,
  accentColor: string,
): string {
  const card = `<section><h1>${encode(restaurantName)}</h1>${renderQrCode(pageUrl)}<p>Scan for our menu and offers</p></section>`;
  return `<!doctype html><html lang="en"><head><meta charset="utf-8"><title>Table cards</title><style>
    @page { margin: 10mm; }
    body { display: grid; grid-template-columns: 1fr 1fr; margin: 0; font-family: system-ui, sans-serif; }
    section { display: grid; place-items: center; align-content: center; box-sizing: border-box; height: 120mm; padding: 6mm; border: 1px dashed silver; text-align: center; }
    h1 { margin: 0; color: ${accentColor}; font-size: 20pt; overflow-wrap: anywhere; }
    svg { width: 62mm; height: 62mm; shape-rendering: crispEdges; }
    p { margin: 0; font-size: 13pt; font-weight: 600; }
  </style></head><body>${card.repeat(4)}</body></html>`;
}
