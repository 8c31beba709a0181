// Small real files, and the calls that store and fetch them.
import { readdirSync } from 'node:fs';
import path from 'node:path';

/** One red pixel. */
export const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8DwHwAFBQIAX8jx0gAAAABJRU5ErkJggg==',
  'base64',
);

/** A PDF with one line of text on each page, padded to exactly `bytes` if that is given. */
export function pdfFile({ pages = ['Blood panel'], bytes = 0 } = {}) {
  const build = (padding) => {
    const stream = (content) => `<< /Length ${String(content.length).padStart(9)} >>\nstream\n${content}\nendstream`;
    const objects = [
      '<< /Type /Catalog /Pages 2 0 R >>',
      `<< /Type /Pages /Count ${pages.length} /Kids [${pages.map((_, index) => `${5 + index * 2} 0 R`).join(' ')}] >>`,
      '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
      stream(' '.repeat(padding)),
      ...pages.flatMap((text, index) => [
        `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents ${6 + index * 2} 0 R /Resources << /Font << /F 3 0 R >> >> >>`,
        stream(`0.05 0.4 0.54 rg 0 742 595 100 re f 0 g BT /F 28 Tf 60 660 Td (${text}) Tj ET`),
      ]),
    ];
    let body = '%PDF-1.4\n';
    const offsets = objects.map((object, index) => {
      const offset = body.length;
      body += `${index + 1} 0 obj\n${object}\nendobj\n`;
      return `${String(offset).padStart(10, '0')} 00000 n \n`;
    });
    const size = objects.length + 1;
    const start = String(body.length).padStart(10);
    return `${body}xref\n0 ${size}\n0000000000 65535 f \n${offsets.join('')}trailer\n<< /Size ${size} /Root 1 0 R >>\nstartxref\n${start}\n%%EOF\n`;
  };
  return Buffer.from(build(Math.max(0, bytes - build(0).length)));
}

/** Gives the status and body, like a client's `request`. */
export async function upload(server, person, householdId, bytes = PNG, { key = '', headers = {} } = {}) {
  const body = new FormData();
  body.set('file', new Blob([bytes]), 'file');
  const response = await fetch(`${server.url}/media?householdId=${householdId}${key && `&key=${key}`}`, {
    method: 'POST',
    headers: { ...(person.token && { authorization: `Bearer ${person.token}` }), ...headers },
    body,
  });
  return { status: response.status, body: await response.json() };
}

export async function download(server, person, key) {
  const response = await fetch(`${server.url}/media/${key}`, { headers: { authorization: `Bearer ${person.token}` } });
  return { status: response.status, headers: response.headers, bytes: Buffer.from(await response.arrayBuffer()) };
}

export async function addDocument(server, person, pet, bytes = pdfFile(), fields = {}) {
  const { key, ...facts } = (await upload(server, person, pet.householdId, bytes)).body;
  const document = { petId: pet.id, category: 'lab', title: 'Blood panel', storageKey: key, ...facts };
  return person.post('/documents', { ...document, ...fields });
}

/** The paths of the files in the server's media folder. */
export function filesOnDisk({ settings }) {
  const paths = readdirSync(settings.dataDir, { recursive: true, encoding: 'utf8' });
  return paths.filter((file) => path.dirname(file) === 'media').map((file) => path.join(settings.dataDir, file));
}
