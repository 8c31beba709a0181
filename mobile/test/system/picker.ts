// The native side of the date and time picker: a dialog on Android, and a view on iOS.
import { platform } from './phone';

export function installPicker({ screen, fireEvent }) {
  const openings = [];
  const dialog = {
    open: (options) => new Promise((answer) => openings.push({ ...options, answer })),
    dismiss: async () => true,
  };
  const { NativeModules } = require('react-native');
  for (const name of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) NativeModules[`RNC${name}Picker`] = dialog;

  const view = () => screen().UNSAFE_getByType('RNDateTimePicker');
  return {
    /** Each opening puts Android's dialog back to the value that it is given. */
    openings,
    /** `dialled` is the date and time on the picker's face, such as "2000-01-01T21:30". */
    choose(dialled) {
      const { timeZoneName } = platform === 'ios' ? view().props : openings.at(-1);
      expect(timeZoneName).toBe('UTC');
      const picked = { timestamp: Date.parse(`${dialled}Z`), utcOffset: 0 };
      if (platform === 'ios') fireEvent(view(), 'change', { nativeEvent: picked });
      else openings.at(-1).answer({ ...picked, action: 'dateSetAction' });
    },
  };
}
