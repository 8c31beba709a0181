import type * as Ios from './text';

/** Android reads a notification's text as HTML. */
export const asPlainText: typeof Ios.asPlainText = (text) =>
  text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;').replaceAll('\n', '<br>');
