import { JPEG_QUALITY, storedImageSize } from '@fmm/core';
import { light } from '../../theme/palettes';
import type { LocalFile } from './pick';

// In a browser, expo-image-manipulator resizes in JavaScript and turns transparent parts black.
export async function shrinkImage({ blob }: LocalFile, longestSide?: number): Promise<Uint8Array> {
  const original = await createImageBitmap(blob as Blob);
  const { width, height } = storedImageSize(original.width, original.height, longestSide);
  const canvas = new OffscreenCanvas(width, height);
  const drawing = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  drawing.fillStyle = light.paper;
  drawing.fillRect(0, 0, width, height);
  drawing.imageSmoothingQuality = 'high';
  drawing.drawImage(original, 0, 0, width, height);
  original.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return new Uint8Array(await jpeg.arrayBuffer());
}
