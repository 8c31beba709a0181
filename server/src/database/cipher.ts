// Encrypts free text wherever it is stored: AES-256-GCM, written as "<key id>.<base64>".
import { createCipheriv, createDecipheriv, createSecretKey, hkdfSync, randomBytes } from 'node:crypto';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export type Sealed = string & { readonly sealed: true };

type Like<Given, Result> = Given extends null ? null : Result;

export interface Cipher {
  keyId: string;
  seal<Text extends string | null>(text: Text): Like<Text, Sealed>;
  open<Text extends Sealed | null>(sealed: Text): Like<Text, string>;
}

export function createCipher(secret: string): Cipher {
  const derive = (purpose: string, bytes: number): Buffer =>
    Buffer.from(hkdfSync('sha256', secret, '', purpose, bytes));
  const key = createSecretKey(derive('free text', 32));
  const keyId = derive('key id', 4).toString('hex');

  function seal(text: string | null): string | null {
    if (text === null) return null;
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv('aes-256-gcm', key, nonce);
    const bytes = Buffer.concat([nonce, cipher.update(text, 'utf8'), cipher.final(), cipher.getAuthTag()]);
    return `${keyId}.${bytes.toString('base64')}`;
  }

  function open(sealed: string | null): string | null {
    if (sealed === null) return null;
    const bytes = Buffer.from(sealed.slice(keyId.length + 1), 'base64');
    const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, NONCE_BYTES), { authTagLength: TAG_BYTES });
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    return decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES), undefined, 'utf8') + decipher.final('utf8');
  }

  return { keyId, seal, open } as Cipher;
}
