// Reads what a picker left in the cache directory, and deletes it there.
import { MOST_MEDIA_BYTES, fileTooLarge } from '@pet-care/core';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** On Android, a `content:` address is the person's own original and not a copy. */
function discard(uri: string): void {
  if (uri.startsWith('file:')) new File(uri).delete();
}

export async function takeFile(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  const file = new File(uri);
  try {
    // Measured first, so that a huge file is never read into memory.
    if (file.size > MOST_MEDIA_BYTES) throw fileTooLarge();
    return await file.bytes();
  } finally {
    discard(uri);
  }
}

export async function takePhoto(
  uri: string,
  { longestSide, quality }: { longestSide: number; quality: number },
): Promise<Uint8Array<ArrayBuffer>> {
  const context = ImageManipulator.manipulate(uri);
  const held: { release(): void }[] = [context];
  try {
    // The picker's own width and height may be 0, or from before the photo was turned upright.
    const whole = await context.renderAsync();
    held.push(whole);
    const side = whole.width > whole.height ? 'width' : 'height';
    const scaled = await context.resize({ [side]: Math.min(whole[side], longestSide) }).renderAsync();
    held.push(scaled);
    return await takeFile((await scaled.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri);
  } finally {
    for (const image of held) image.release();
    discard(uri);
  }
}
