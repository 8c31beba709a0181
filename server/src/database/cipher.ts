// Encrypts free text and files wherever they are stored: AES-256-GCM, written as "<key id>." and then the nonce,
// the ciphertext and the tag. Text has those three in base64.
import { createCipheriv, createDecipheriv, createSecretKey, hkdfSync, randomBytes } from 'node:crypto';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export type Sealed = string & { readonly sealed: true };

type Like<Given, Result> = Given extends null ? null : Result;

export interface Cipher {
  keyId: string;
  seal<Text extends string | null>(text: Text): Like<Text, Sealed>;
  open<Text extends Sealed | null>(sealed: Text): Like<Text, string>;
  sealFile(bytes: Buffer): Buffer;
  /** Throws if the file was changed, or sealed with another key. */
  openFile(sealed: Buffer): Buffer;
}

export function createCipher(secret: string): Cipher {
  const derive = (purpose: string, bytes: number): Buffer =>
    Buffer.from(hkdfSync('sha256', secret, '', purpose, bytes));
  const key = createSecretKey(derive('free text', 32));
  const keyId = derive('key id', 4).toString('hex');
  const prefix = `${keyId}.`;

  function encrypt(plain: Buffer): Buffer[] {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv('aes-256-gcm', key, nonce);
    return [nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()];
  }

  function decrypt(bytes: Buffer): Buffer {
    const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, NONCE_BYTES), { authTagLength: TAG_BYTES });
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    const plain = decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES));
    // This checks the tag. GCM holds no bytes back.
    decipher.final();
    return plain;
  }

  return {
    keyId,
    seal: (text: string | null) =>
      text === null ? null : prefix + Buffer.concat(encrypt(Buffer.from(text))).toString('base64'),
    open: (sealed: string | null) =>
      sealed === null ? null : decrypt(Buffer.from(sealed.slice(prefix.length), 'base64')).toString(),
    sealFile: (bytes) => Buffer.concat([Buffer.from(prefix), ...encrypt(bytes)]),
    openFile: (sealed) => decrypt(sealed.subarray(prefix.length)),
  } as Cipher;
}
