import type { ReactNode } from 'react';
import { Button } from './button';
import { Row } from './layout';

/** For react-hook-form's `setValue`. */
export const AS_IF_TYPED = { shouldDirty: true, shouldValidate: true };

interface Props {
  label: string;
  words: readonly string[];
  onPick(word: string): void;
}

/** Words to fill a field with in one tap. Anything else can still be typed. */
export function Suggestions({ label, words, onPick }: Props): ReactNode {
  if (words.length === 0) return null;
  return (
    <Row wrap role="group" aria-label={label}>
      {words.map((word) => (
        <Button key={word} label={word} look="soft" compact onPress={() => onPick(word)} />
      ))}
    </Row>
  );
}
