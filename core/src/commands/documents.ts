import type { z } from 'zod';
import type { newDocumentInput } from '../records/document';
import { toIso } from '../time/calendar';
import { tapTime } from './decision';
import { entryRules } from './entries';

export const documentRules = entryRules<'documents', z.output<typeof newDocumentInput>>(
  'documents',
  (document, { now }) => ({ ...document, uploadedAt: toIso(tapTime(document.uploadedAt, now)) }),
);
