// react-native-web presses anything on Enter, but only buttons on Space.
import type * as Phone from './keyboard';

function press(event: KeyboardEvent): void {
  const target = event.target as HTMLElement;
  if (event.key !== ' ' || !target.matches('div:is([role=radio], [role=checkbox], [role=switch], [role=tab])')) return;
  event.preventDefault();
  target.click();
}

export const chooseWithSpace: typeof Phone.chooseWithSpace = () => {
  document.addEventListener('keydown', press, true);
  return () => document.removeEventListener('keydown', press, true);
};
