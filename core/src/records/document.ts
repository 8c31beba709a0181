import { z } from 'zod';
import * as field from '../input/fields';
import { entryIds, entrySchema } from './entry';
import { MEDIA_TYPES, MOST_MEDIA_BYTES } from './media';

export * from './media';

export const DOCUMENT_CATEGORIES = ['vaccine', 'lab', 'prescription', 'other'] as const;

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
  title: field.text(120, 'Give the document a title.'),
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
