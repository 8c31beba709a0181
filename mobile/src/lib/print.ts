// Makes a PDF of an HTML document, and opens the share sheet with it.
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

/** In points, for iOS. Android takes the document's own. */
const MARGIN = 40;

const folder = (): Directory => new Directory(Paths.cache, 'exports');

/** Another app may still be reading the last one when the sheet closes, so it stays until the next, or a sign-out. */
export function forgetExportedPdf(): void {
  if (folder().exists) folder().delete();
}

export async function exportPdf({ name, html }: { name: string; html: string }): Promise<void> {
  const { uri } = await printToFileAsync({
    html,
    margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
  });
  forgetExportedPdf();
  folder().create();
  const named = new File(folder(), `${name}.pdf`);
  await new File(uri).move(named);
  await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: name });
}
