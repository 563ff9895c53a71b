import type { Page } from '@playwright/test';
import type { Bitmap } from './bodyArt';

/** `svg` must be opaque, because a canvas returns pixels without premultiplied alpha. */
export async function rasterizeSvg(page: Page, svg: string): Promise<Bitmap> {
  const { width, height, dataUrl } = await page.evaluate(async source => {
    const image = new Image();
    image.src = `data:image/svg+xml,${encodeURIComponent(source)}`;
    await image.decode();
    const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
    if (!context) throw new Error('OffscreenCanvas has no "2d" context');
    context.drawImage(image, 0, 0);
    // Playwright transfers one base64 string much faster than an array of bytes.
    const reader = new FileReader();
    reader.readAsDataURL(new Blob([context.getImageData(0, 0, image.width, image.height).data]));
    await new Promise(resolve => reader.addEventListener('load', resolve));
    return { width: image.width, height: image.height, dataUrl: String(reader.result) };
  }, svg);
  return {
    width,
    height,
    pixels: new Uint8ClampedArray(Buffer.from(dataUrl.split(',')[1], 'base64')),
  };
}

/** Averages blocks of `factor` × `factor` pixels. `factor` must divide the width and the height. */
export function downsampleBitmap(source: Bitmap, factor: number): Bitmap {
  const width = source.width / factor;
  const height = source.height / factor;
  const averages = new Float32Array(width * height * 4);
  source.pixels.forEach((value, byteIndex) => {
    const pixelIndex = Math.floor(byteIndex / 4);
    const column = Math.floor((pixelIndex % source.width) / factor);
    const row = Math.floor(pixelIndex / source.width / factor);
    averages[(row * width + column) * 4 + (byteIndex % 4)] += value / factor ** 2;
  });
  return { width, height, pixels: new Uint8ClampedArray(averages) };
}
