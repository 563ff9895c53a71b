// Chromium writes only 32-bit PNG files, which are several times the size of indexed-colour ones.
import { crc32, deflateSync } from 'node:zlib';
import type { Bitmap } from './bodyArt';
import { quantizeColors } from './quantizeColors';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
/** Bit depth 8, indexed colour, and the default compression, filter and interlace methods. */
const INDEXED_FORMAT = Buffer.from([8, 3, 0, 0, 0]);
const MAX_COLOR_COUNT = 256;
const MIN_COLOR_COUNT = 64;

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const content = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), content, encodeUint32(crc32(content))]);
}

function encodeIndexedPng(bitmap: Bitmap, colorCount: number): Buffer {
  const { width, height } = bitmap;
  const clusters = quantizeColors(bitmap, colorCount);
  // Each scanline starts with a byte for its filter type, which stays 0 (none).
  const scanlines = Buffer.alloc((width + 1) * height);
  clusters.forEach(({ pixelIndices }, paletteIndex) => {
    for (const index of pixelIndices)
      scanlines[index + Math.floor(index / width) + 1] = paletteIndex;
  });
  const palette = clusters.flatMap(({ meanColor: [red, green, blue, alpha] }) =>
    [red, green, blue].map(value => Math.min(255, Math.round((value * 255) / Math.max(alpha, 1)))),
  );
  return Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk('IHDR', Buffer.concat([encodeUint32(width), encodeUint32(height), INDEXED_FORMAT])),
    encodeChunk('PLTE', Buffer.from(palette)),
    encodeChunk('tRNS', Buffer.from(clusters.map(({ meanColor }) => Math.round(meanColor[3])))),
    encodeChunk('IDAT', deflateSync(scanlines, { level: 9 })),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}

/** Shrinks the palette until the file fits `targetByteCount` or has `MIN_COLOR_COUNT` colours. */
export function encodePng(bitmap: Bitmap, targetByteCount: number): Buffer {
  let colorCount = MAX_COLOR_COUNT;
  let png = encodeIndexedPng(bitmap, colorCount);
  while (png.length > targetByteCount && colorCount > MIN_COLOR_COUNT) {
    colorCount /= 2;
    png = encodeIndexedPng(bitmap, colorCount);
  }
  return png;
}
