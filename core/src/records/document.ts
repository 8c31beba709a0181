import { z } from 'zod';
import * as field from '../input/fields';
import { entryIds, entrySchema } from './entry';
import { MEDIA_TYPES, MOST_MEDIA_BYTES } from './media';

export * from './media';

export const DOCUMENT_CATEGORIES = ['vaccine', 'lab', 'prescription', 'other'] as const;
const LONGEST_TITLE = 120;

export const documentSchema = entrySchema.extend({
  category: z.enum(DOCUMENT_CATEGORIES),
  title: z.string(),
  mimeType: z.enum(MEDIA_TYPES),
  sizeBytes: z.number(),
  storageKey: z.string(),
  uploadedAt: z.string(),
});
export type PetDocument = z.output<typeof documentSchema>;

export const documentFields = {
  category: field.oneOf(DOCUMENT_CATEGORIES),
  title: field.text(LONGEST_TITLE, 'Give the document a title.'),
};

export const newDocumentInput = z.object({
  ...entryIds,
  ...documentFields,
  mimeType: field.oneOf(MEDIA_TYPES),
  sizeBytes: field.wholeNumber(1, MOST_MEDIA_BYTES),
  storageKey: field.id,
  uploadedAt: field.instant.optional(),
});
export const documentEditInput = field.changesTo(documentFields);

/** A picked file's name, made into a first title. */
export const titleFromFileName = (name: string): string =>
  name
    .replace(/\.\w{3,4}$/, '')
    .replaceAll('_', ' ')
    .trim()
    .slice(0, LONGEST_TITLE);

/** Words that any file system takes as a name. 50 characters of any script leave room for an ending in 255 bytes. */
export const asFileName = (words: string): string =>
  [...words.replace(/[\\/:*?"<>|%#.\p{Cc}\p{Cs}\s]+/gu, ' ')].slice(0, 50).join('').trim();

/** For a copy that leaves the app. */
export const fileNameFor = ({ title, mimeType }: PetDocument): string =>
  `${asFileName(title) || 'Document'}.${mimeType.split('/')[1]}`;
