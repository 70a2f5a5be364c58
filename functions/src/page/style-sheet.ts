import { colors, tones } from '@/src/lib/palette';

/** The function serves these files itself, so that the page makes no third-party request. */
export const FONT_FILE_NAMES = {
  400: 'kanit-latin-400-normal.woff2',
  600: 'kanit-latin-600-normal.woff2',
};

const fontFaces = Object.entries(FONT_FILE_NAMES).map(
  ([weight, fileName]) =>
    `@font-face { font-family: Kanit; font-weight: ${weight}; font-display: swap; src: url(${fileName}); }`,
);

export const STYLE_SHEET = `
${fontFaces.join('\n')}
* { box-sizing: border-box; margin: 0; padding: 0; }
html { scroll-padding-top: 64px; }
body { max-width: 620px; margin: auto; background: ${colors.background}; color: ${colors.onBackground}; font: 1rem/1.45 Kanit, system-ui, sans-serif; overflow-wrap: anywhere; }
h1, h2, h3, b, summary { color: ${colors.onSurface}; font-weight: 600; }
h1 { font-size: 1.625rem; line-height: 1.2; }
h2 { margin-top: 24px; font-size: 1.25rem; }
h3 { font-size: 1rem; }
a { color: ${colors.onPrimaryContainer}; }
ul { list-style: none; }
img { flex: none; object-fit: cover; background: ${colors.primaryContainer}; }
main, footer, .profile { padding: 0 16px; }
footer, .message { display: grid; gap: 12px; padding-block: 32px; text-align: center; }
.muted, s { color: ${colors.onSurfaceVariant}; font-size: .875rem; }

.cover { display: block; width: 100%; height: 88px; border-radius: 0 0 28px 28px; background: linear-gradient(${colors.primaryDark}, ${colors.primary}); }
img.cover { height: auto; aspect-ratio: 5 / 2; }
.profile { display: grid; justify-items: start; gap: 6px; padding-top: 12px; }
.logo { width: 76px; height: 76px; margin-top: -50px; border: 3px solid ${colors.surface}; border-radius: 20px; }
.badge { padding: 2px 10px; border-radius: 12px; background: ${tones.brand.backgroundColor}; color: ${tones.brand.color}; font-size: .875rem; font-weight: 600; }
.open { background: ${tones.success.backgroundColor}; color: ${tones.success.color}; }
.closed { background: ${tones.neutral.backgroundColor}; color: ${tones.neutral.color}; }
.links { display: flex; flex-wrap: wrap; column-gap: 16px; }
.links a { padding: 10px 0; }
.buttons { display: flex; gap: 8px; width: 100%; }
.buttons a { flex: 1; padding: 12px; border: 1px solid ${colors.outline}; border-radius: 12px; font-weight: 600; text-align: center; text-decoration: none; }
.buttons a:first-child { border-color: ${colors.primary}; background: ${colors.primary}; color: ${colors.onPrimary}; }

.card { margin-top: 10px; padding: 12px 14px; border: 1px solid ${colors.outlineVariant}; border-radius: 18px; }
.card:target { border: 2px solid ${colors.primary}; }
summary { margin: -10px 0; padding: 10px 0; cursor: pointer; }
dl div { display: flex; justify-content: space-between; gap: 16px; padding-top: 6px; font-size: .9375rem; }
dt { flex: none; max-width: 55%; }
dd { text-align: right; }
.special { color: ${tones.warning.color}; }
.row { display: flex; align-items: flex-start; gap: 12px; }
.text { flex: 1; min-width: 0; }
.row img, .highlight { width: 68px; height: 68px; border-radius: 12px; }
.highlight { display: grid; place-content: center; width: auto; min-width: 68px; padding: 0 6px; background: ${colors.primaryContainer}; color: ${colors.onPrimaryContainer}; line-height: 1.1; text-align: center; }
.highlight b { color: inherit; font-size: 1.25rem; }

nav { position: sticky; top: 0; display: flex; gap: 8px; margin: 16px -16px 0; padding: 8px 16px; overflow-x: auto; background: ${colors.background}; }
nav a { flex: none; padding: 10px 14px; border: 1px solid ${colors.track}; border-radius: 999px; color: ${colors.onBackground}; font-size: .9375rem; font-weight: 600; text-decoration: none; }
.dish { padding: 12px 0; border-bottom: 1px solid ${colors.outlineVariant}; break-inside: avoid; }
.diet { color: ${tones.success.color}; font-size: .875rem; }
.prices { display: flex; flex-wrap: wrap; align-items: baseline; gap: 2px 12px; }
.reduced { color: ${colors.onPrimaryContainer}; }

@media print {
  html { font-size: 10pt; }
  body { max-width: none; }
  img, nav, .cover, img.cover, .open, .closed, .buttons, .hours, .promotions, footer { display: none; }
  a { color: inherit; text-decoration: none; }
  h2 { break-after: avoid; }
  #menu ul { columns: 2; column-gap: 32px; }
  .dish { padding: 6px 0; }
}`;
