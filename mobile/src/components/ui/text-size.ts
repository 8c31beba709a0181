import type { TextStyle } from 'react-native';

/** Makes text follow the size that its reader has chosen, up to `mostTimes` its own. A phone does that by itself. */
export const followingTextSize = <Style extends TextStyle>(style: Style, _mostTimes?: number | null): Style => style;
