// Printing and the share sheet, beneath Expo's own JavaScript. They refuse what the real ones would.
import { randomUUID } from 'node:crypto';

/** Call it before the app's launch. The "PDF" holds the HTML that it was made from. */
export function installPrinting() {
  const system = { shared: [], isBroken: false };

  async function printToFileAsync({ html, margins, ...unknown }) {
    const { File, Paths } = require('expo-file-system');
    if (system.isBroken) throw new Error('The PDF could not be rendered.');
    expect([typeof html, Object.keys(margins).sort(), unknown]).toEqual([
      'string',
      ['bottom', 'left', 'right', 'top'],
      {},
    ]);
    const file = new File(Paths.cache, `${randomUUID()}.pdf`);
    file.write(html);
    return { uri: file.uri, numberOfPages: 1 };
  }

  async function shareAsync(uri, options) {
    const { File, Paths } = require('expo-file-system');
    // Android's file provider serves only the app's own folders.
    if (![Paths.cache, Paths.document].some((folder) => uri.startsWith(folder.uri))) throw new Error('Not allowed.');
    const file = new File(uri);
    if (!file.exists) throw new Error('No such file.');
    system.shared.push({ name: decodeURIComponent(file.name), content: await file.text(), ...options });
  }

  jest.doMock('expo-print/build/ExponentPrint', () => ({ __esModule: true, default: { printToFileAsync } }));
  jest.doMock('expo-sharing/build/SharingNativeModule', () => ({ __esModule: true, default: { shareAsync } }));
  return system;
}
