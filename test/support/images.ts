import sharp from 'sharp';

export function createImageFile({ format = 'jpeg', width = 800, height = 600 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'tomato' } })
    .toFormat(format)
    .toBuffer();
}
