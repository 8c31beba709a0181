// Gets the bytes of a photo or a file from the system's pickers. A cancelled picker gives none.
import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { MEDIA_TYPES } from '@pet-care/core';
import { takeFile, takePhoto } from './picked';

export type PhotoSource = 'camera' | 'gallery';

export interface Picked {
  bytes: Uint8Array<ArrayBuffer>;
  /** A photo has none worth showing. */
  name?: string;
}

/** Small print on a photographed page stays readable, in well under 5 MB. */
const PHOTO = { longestSide: 2048, quality: 0.8 };

export class AccessDenied extends Error {}

/** Photos are drawn afresh as JPEGs, which leaves their location and other metadata behind. */
export async function pickPhotos(source: PhotoSource, most: number): Promise<Picked[]> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) throw new AccessDenied();
  const launching =
    source === 'camera'
      ? launchCameraAsync()
      : launchImageLibraryAsync({ allowsMultipleSelection: most > 1, selectionLimit: most });
  const { assets } = await launching.catch((error: { code?: string }) => {
    throw error.code?.includes('PERMISSION') ? new AccessDenied() : error;
  });
  const photos: Picked[] = [];
  // A browser's picker ignores the limit.
  if (assets && assets.length > most) throw new Error(`Choose ${most} at most.`);
  for (const { uri } of assets ?? []) {
    const bytes = await takePhoto(uri, PHOTO).catch(() => {
      throw new Error("That photo can't be read here. Choose a JPEG or PNG.");
    });
    photos.push({ bytes });
  }
  return photos;
}

/** A file is kept exactly as it is. */
export async function pickFile(): Promise<Picked[]> {
  const { assets } = await getDocumentAsync({ type: [...MEDIA_TYPES, 'image/heif'], base64: false });
  return Promise.all((assets ?? []).map(async ({ uri, name }) => ({ bytes: await takeFile(uri), name })));
}
