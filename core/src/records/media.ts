// The files that records name: which are accepted, and which record names which.
import { filetypeinfo } from 'magic-bytes.js';
import { z } from 'zod';
import { Refusal } from '../refusal';

export const MEDIA_TYPES = ['image/jpeg', 'image/png', 'image/heic', 'application/pdf'] as const;
export type MediaType = (typeof MEDIA_TYPES)[number];

export const MOST_MEDIA_BYTES = 5 * 1024 * 1024;

/** Enough of a file's start to tell its type. */
const HEAD_BYTES = 64;
const HEIC_BRANDS = /^(....)*?(heic|heix|heim|heis|hevc|hevx)/s;

export const storedFileSchema = z.object({ key: z.string(), mimeType: z.enum(MEDIA_TYPES), sizeBytes: z.number() });
export type StoredFile = z.output<typeof storedFileSchema>;

export const fileTooLarge = (): Refusal =>
  new Refusal(413, 'too_large', 'This file is over 5 MB. Choose a smaller one.');

/**
 * The library finds the container that HEIC shares with AVIF and MP4, but misses the 10-bit brand "heix" and takes
 * any "mif1" for HEIF. So the container's own list of brands decides.
 */
function hasHeicBrand(head: Uint8Array): boolean {
  const boxLength = new DataView(head.buffer, head.byteOffset).getUint32(0);
  return HEIC_BRANDS.test(String.fromCharCode(...head.subarray(8, boxLength)));
}

/** The type that a file's bytes show. Throws a Refusal if the file can't be kept. */
export function judgeFile(bytes: Uint8Array): MediaType {
  if (bytes.length > MOST_MEDIA_BYTES) throw fileTooLarge();
  const head = bytes.subarray(0, HEAD_BYTES);
  const found = filetypeinfo(head).map(({ mime }) => mime);
  const type = MEDIA_TYPES.find((accepted) => found.includes(accepted));
  if (type) return type;
  if ((found.includes('image/heif') || found.includes('video/mp4')) && hasHeicBrand(head)) return 'image/heic';
  const cause = bytes.length === 0 ? 'This file is empty.' : "This kind of file can't be added.";
  throw new Refusal(415, 'unsupported_type', `${cause} Choose a JPEG, PNG, HEIC or PDF.`);
}

export const isImage = (type: MediaType): boolean => type !== 'application/pdf';

/** The keys of the files that a record, or a change to one, names. */
export function mediaKeysOf(record: object): string[] {
  const { photoKey, photoKeys = [], storageKey } = record as { photoKeys?: string[] } & Record<string, string | null>;
  return [photoKey, ...photoKeys, storageKey].filter((key) => typeof key === 'string');
}
