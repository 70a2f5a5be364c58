import type { Firestore } from 'firebase-admin/firestore';
import sharp from 'sharp';

import { getEmulatorFunctionsUrl } from '@/dev/emulators';
import firebaseConfig from '@/firebase.dev.json';
import { saveImage } from '@/functions/src/images/image-storage';

const IMAGE_WIDTH = 1200;

function createSvg(viewBox: string, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`;
}

/** Stores `svg` as an upload of the restaurant, and resolves to its URL. */
export async function storeDrawing(
  db: Firestore,
  restaurantId: string,
  svg: string,
): Promise<string> {
  const bytes = await sharp(Buffer.from(svg)).resize(IMAGE_WIDTH).jpeg().toBuffer();
  const imageId = await saveImage(
    db,
    restaurantId,
    { contentType: 'image/jpeg', bytes },
    new Date(),
  );
  return `${getEmulatorFunctionsUrl('localhost', firebaseConfig.emulators)}/getImage/${imageId}`;
}

function drawCircle(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

function drawStrokes(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`;
}

const PLATE = drawCircle(50, 52, 41, '#0002') + drawCircle(50, 50, 40, '#FFFDF8');
const HERBS = drawStrokes('M40 40l3 2M60 38l2 3M62 60l-3 1M38 58l1 3M52 66l2-2', '#3F7D3A', 3);

const DISH_SHAPES = {
  bowl: (color: string) =>
    PLATE +
    drawCircle(50, 50, 30, color) +
    drawStrokes('M36 52a14 14 0 1 1 14 12', '#0002', 4) +
    HERBS,
  skewers: (color: string) =>
    PLATE +
    drawStrokes('M18 70L70 18M30 82L82 30', '#C9A66B', 2) +
    drawStrokes('M30 58L58 30M42 70L70 42', color, 12) +
    HERBS,
  pieces: (color: string) => PLATE + drawStrokes('M38 40h.1M62 42h.1M49 63h.1', color, 23) + HERBS,
  glass: (color: string) =>
    `<path d="M30 20h40l-5 64H35z" fill="#FFFDF8"/><path d="M34 36h32l-4 44H38z" fill="${color}"/>` +
    drawCircle(68, 22, 9, '#F6D44B'),
};

const BACKGROUNDS = { bowl: '#2F6F6A', skewers: '#3B2A24', pieces: '#D9A441', glass: '#8FB7C9' };

export type DishShape = keyof typeof DISH_SHAPES;

export function drawDish(shape: DishShape, color: string): string {
  return createSvg(
    '0 0 100 100',
    `<path d="M0 0h100v100H0z" fill="${BACKGROUNDS[shape]}"/>${DISH_SHAPES[shape](color)}`,
  );
}

export function drawLogo(): string {
  const cedar = 'M50 16l16 20h-8l16 17H63l17 18H54v13h-8V71H20l17-18H26l16-17h-8z';
  return createSvg(
    '0 0 100 100',
    `<path d="M0 0h100v100H0z" fill="#FFFDF8"/><path d="${cedar}" fill="#2F6F4F"/>`,
  );
}

export function drawCover(): string {
  const dishes = [
    DISH_SHAPES.bowl('#E3C27D'),
    DISH_SHAPES.skewers('#8A4528'),
    DISH_SHAPES.pieces('#9A6428'),
  ];
  const table = dishes.map(
    (dish, index) => `<g transform="translate(${index * 100})">${dish.replace(HERBS, '')}</g>`,
  );
  return createSvg('0 0 300 100', `<path d="M0 0h300v100H0z" fill="#2F6F6A"/>${table.join('')}`);
}
