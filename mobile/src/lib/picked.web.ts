// Reads what a picker left behind a blob address, and lets go of it.
import { MOST_MEDIA_BYTES, fileTooLarge } from '@pet-care/core';

const takeBlob = (uri: string): Promise<Blob> =>
  fetch(uri)
    .then((response) => response.blob())
    .finally(() => URL.revokeObjectURL(uri));

export async function takeFile(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  const file = await takeBlob(uri);
  if (file.size > MOST_MEDIA_BYTES) throw fileTooLarge();
  return new Uint8Array(await file.arrayBuffer());
}

/** The browser scales it, because expo-image-manipulator does so here in JavaScript, with the page frozen. */
export async function takePhoto(
  uri: string,
  { longestSide, quality }: { longestSide: number; quality: number },
): Promise<Uint8Array<ArrayBuffer>> {
  const photo = await createImageBitmap(await takeBlob(uri));
  const scale = Math.min(1, longestSide / Math.max(photo.width, photo.height));
  const canvas = new OffscreenCanvas(Math.ceil(photo.width * scale), Math.ceil(photo.height * scale));
  const drawing = Object.assign(canvas.getContext('2d')!, { fillStyle: 'white', imageSmoothingQuality: 'high' });
  // A JPEG has no transparency, which would otherwise turn black.
  drawing.fillRect(0, 0, canvas.width, canvas.height);
  drawing.drawImage(photo, 0, 0, canvas.width, canvas.height);
  photo.close();
  return new Uint8Array(await (await canvas.convertToBlob({ type: 'image/jpeg', quality })).arrayBuffer());
}
