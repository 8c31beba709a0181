import type { MediaType } from '@pet-care/core';

export interface MediaTables {
  /** Every file on disk has a row from before its first byte until after its removal, so a crash strands none. */
  media: {
    /** The name on disk. It is never reused, though a key may be. */
    file: string;
    /** Null while the file is being written or removed. */
    key: string | null;
    householdId: string | null;
    mimeType: MediaType;
    sizeBytes: number;
    /** When the file goes, unless a record names it by then. */
    keepUntil: string | null;
  };
  /** One record naming one file. A use with none of the three ids has ended. */
  mediaUses: { key: string; petId: string | null; symptomId: string | null; documentId: string | null };
}
