// Mounts the real routes in the app that the phone is running.
import path from 'node:path';
import { installPicker } from '../system/picker';

const LAYOUT = { x: 0, y: 0, width: 400, height: 900 };
const MEASURE_LAYOUT = '@shopify/flash-list/dist/recyclerview/utils/measureLayout';

// The library is loaded inside a test, where it can't add hooks. Killing the app does the cleaning.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
// The engine updates the screens by itself, as on a phone, so React must not expect act().
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

export async function showScreens(phone, initialUrl = '/') {
  jest.doMock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
  jest.doMock(MEASURE_LAYOUT, () => ({
    ...jest.requireActual(MEASURE_LAYOUT),
    measureParentSize: () => LAYOUT,
    measureFirstChildLayout: () => LAYOUT,
    measureItemLayout: () => ({ ...LAYOUT, height: 100 }),
  }));
  const library = require('expo-router/testing-library');
  const { fireEvent } = library;
  const picker = installPicker({ screen: () => library.screen, fireEvent });
  library.renderRouter(path.join(__dirname, '../../app'), { initialUrl });
  const { screen } = library;
  await phone.settle();

  return {
    screen,
    picker,
    async press(name) {
      fireEvent.press(await screen.findByRole('button', { name }, { timeout: 10_000 }));
      await phone.settle();
    },
    type: (label, text) => fireEvent.changeText(screen.getByLabelText(label), text),
  };
}
