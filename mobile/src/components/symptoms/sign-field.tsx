// Choosing what was noticed: the kind's own signs first, and any other on request. It folds away once one is chosen.
import { matchesTyped, signsFor, type Pet, type Sign } from '@pet-care/core';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chips';
import { Field, TextField } from '@/components/ui/field';
import { Column, Row } from '@/components/ui/layout';
import { Caption } from '@/components/ui/text';

const LABEL = 'What did you notice?';

export function SignField({ pet }: { pet: Pet }): ReactNode {
  const { field, fieldState } = useController({ name: 'type' });
  const [shown, setShown] = useState<'chosen' | 'usual' | 'all'>(field.value ? 'chosen' : 'usual');
  const [search, setSearch] = useState('');
  const { own, events, more } = signsFor(pet);
  const isChosen = ({ type }: Sign): boolean => type === field.value;
  const isMatch = ({ label }: Sign): boolean => matchesTyped(label, search);
  const isUnknown = ![...own, ...events, ...more].some(isMatch);
  const isSought = (sign: Sign): boolean => (isUnknown ? sign.type === 'other' : isMatch(sign));
  const listed = {
    chosen: [own, events, more].map((signs) => signs.filter(isChosen)),
    usual: [own, events, more.filter(isChosen)],
    all: [own, events, more].map((signs) => signs.filter(isSought)),
  }[shown];

  function choose({ type }: Sign): void {
    field.onChange(type);
    setShown('chosen');
    setSearch('');
  }

  const group = (signs: readonly Sign[], index: number): ReactNode =>
    signs.length > 0 && (
      <Column key={index} gap="xs">
        {shown !== 'chosen' && <Caption>{['', 'Normal events', 'Other signs'][index]}</Caption>}
        <Row wrap>
          {signs.map((sign) => (
            <Chip key={sign.type} label={sign.label} isChosen={isChosen(sign)} onPress={() => choose(sign)} />
          ))}
        </Row>
      </Column>
    );

  return (
    <Field label={LABEL} error={fieldState.error?.message}>
      {shown === 'all' && <TextField label="Search" value={search} onChangeText={setSearch} autoCorrect={false} />}
      <Row wrap style={{ justifyContent: 'space-between' }}>
        <Column role="radiogroup" aria-label={LABEL} style={{ flexShrink: 1 }}>
          {listed.map(group)}
        </Column>
        {shown === 'chosen' && <Button label="Change" look="link" compact onPress={() => setShown('usual')} />}
      </Row>
      {shown === 'usual' && <Button label="More signs" icon="search" look="link" onPress={() => setShown('all')} />}
      {shown === 'all' && isUnknown && (
        <Caption>No sign has that name. Choose “Something else” and add a note.</Caption>
      )}
    </Field>
  );
}
