import { Button } from './button';
import { closeSheet, openSheet } from './sheet';
import { Text } from './text';

interface Question {
  title: string;
  message?: string;
  confirm: string;
  cancel?: string;
  isDestructive?: boolean;
}

/** Resolves to false if the sheet is closed in any other way than by confirming. */
export function ask({ title, message, confirm, cancel = 'Cancel', isDestructive }: Question): Promise<boolean> {
  return new Promise((resolve) => {
    const agree = (): void => {
      resolve(true);
      closeSheet();
    };
    const content = (
      <>
        {message && <Text>{message}</Text>}
        <Button label={confirm} look={isDestructive ? 'danger' : 'main'} onPress={agree} />
        <Button label={cancel} look="plain" onPress={closeSheet} />
      </>
    );
    openSheet({ title, content, onClose: () => resolve(false) });
  });
}
