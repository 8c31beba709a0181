import { expect, test } from 'vitest';
import { fileNameFor, judgeFile } from '../src';

/** The start of an ISO media file: its major brand, then those it is compatible with. */
function container(major, ...compatible) {
  const box = Buffer.from(`....ftyp${major}\0\0\0\0${compatible.join('')}`);
  box.writeUInt32BE(box.length);
  return Buffer.concat([box, Buffer.from('heic follows the box')]);
}

test.each([
  ['a JPEG', Buffer.from('ffd8ffe1001045786966', 'hex'), 'image/jpeg'],
  ['a PNG', Buffer.from('89504e470d0a1a0a0000', 'hex'), 'image/png'],
  ['a PDF', Buffer.from('%PDF-1.7\n'), 'application/pdf'],
  ["an iPhone's HEIC", container('heic', 'mif1', 'MiHE', 'MiPr', 'miaf', 'MiHB', 'heic'), 'image/heic'],
  ["an Android phone's HEIC", container('heic', 'mif1', 'heic'), 'image/heic'],
  ['a 10-bit HEIC', container('heix', 'mif1', 'heix'), 'image/heic'],
  ['a HEIC under the general brand', container('mif1', 'mif1', 'heic'), 'image/heic'],
  ['a burst in one HEIC', container('msf1', 'msf1', 'hevc'), 'image/heic'],
])('%s is known by its bytes', (_name, bytes, type) => expect(judgeFile(bytes)).toBe(type));

test.each([
  ['an AVIF', container('avif', 'avif', 'mif1', 'miaf')],
  ['an AVIF under the general brand', container('mif1', 'mif1', 'avif', 'miaf')],
  ['an MP4', container('isom', 'isom', 'iso2', 'hvc1', 'mp41')],
  ['a QuickTime film', container('qt  ', 'qt  ')],
  ['a GIF', Buffer.from('GIF89a')],
  ['a WebP', Buffer.from('RIFF\0\0\0\0WEBPVP8 ')],
  ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
  ['three bytes', Buffer.from('%PD')],
])('%s is refused', (_name, bytes) => expect(() => judgeFile(bytes)).toThrow('Choose a JPEG, PNG, HEIC or PDF.'));

test.each([
  ['Blood panel 3/2027', 'Blood panel 3 2027.pdf'],
  ['../..', 'Document.pdf'],
  ['Прививка 🐕\n"A"', 'Прививка 🐕 A.pdf'],
  ['🐕'.repeat(51), `${'🐕'.repeat(50)}.pdf`],
])('a copy of %j is named %j', (title, name) => {
  expect(fileNameFor({ title, mimeType: 'application/pdf' } as never)).toBe(name);
});
