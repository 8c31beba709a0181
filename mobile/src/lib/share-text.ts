import { Share } from 'react-native';

/** `done` is what to tell the person afterwards, where the system shows nothing itself. */
export const sharing: { label: string; done?: string; send(text: string): Promise<unknown> } = {
  label: 'Share the invite',
  send: (message) => Share.share({ message }),
};
