import { JPEG_QUALITY, storedImageSize } from '@fmm/core';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { release } from './local-file';
import type { LocalFile } from './pick';

/** The image as a JPEG of the stored size. */
export async function shrinkImage({ uri }: LocalFile, longestSide?: number): Promise<Uint8Array> {
  const editor = ImageManipulator.manipulate(uri);
  const original = await editor.renderAsync();
  const resized = await editor.resize(storedImageSize(original.width, original.height, longestSide)).renderAsync();
  const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const native of [editor, original, resized]) native.release();
  return new File(saved.uri).bytes().finally(() => release(saved));
}
