import type { MediaType } from '@pet-care/core';

/** What this platform's FormData takes as a file. */
export type FormPart = Blob | { uri: string; name: string; type: string };

/** Files on the device, where the system won't purge them. */
export interface FileStore {
  names(): Promise<string[]>;
  /** The file appears whole or not at all. */
  write(name: string, bytes: Uint8Array<ArrayBuffer>, type: MediaType): Promise<void>;
  remove(name: string): Promise<void>;
  /** For an image to load. It holds only while the app runs, so it is never saved. */
  address(name: string): Promise<string>;
  base64(name: string): Promise<string>;
  formPart(name: string): Promise<FormPart>;
  /** Hands a copy to the share sheet, or to the browser's downloads. */
  share(name: string, copy: { name: string; type: MediaType }): Promise<void>;
}
