// The commonest kinds in one tap, and every other in a sheet with a search.
import { CATALOGUE, searchKinds, type KindId } from '@pet-care/core';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Field, TextField } from '@/components/ui/field';
import { Icon, type IconName } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { usePalette } from '@/components/ui/palette';
import { closeSheet, openSheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Button } from '@/components/ui/button';
import { corner, pressedLook, space } from '@/theme';

const FIRST_OFFERED = searchKinds('').slice(0, 3);

interface TileProps {
  icon: IconName;
  label: string;
  /** Left out for a tile that only opens the sheet. */
  isChosen?: boolean;
  onPress(): void;
  width: keyof typeof WIDTHS;
}

function Tile({ icon, label, isChosen, onPress, width }: TileProps): ReactNode {
  const { skyWash, card, sky, line } = usePalette();
  const colour = isChosen ? 'sky' : 'ink';
  return (
    <Pressable
      role={isChosen === undefined ? 'button' : 'radio'}
      aria-checked={isChosen}
      onPress={onPress}
      style={({ pressed }) => [
        styles.tile,
        WIDTHS[width],
        { backgroundColor: isChosen ? skyWash : card, borderColor: isChosen ? sky : line },
        pressed && pressedLook,
      ]}
    >
      <Icon name={icon} size={28} colour={colour} />
      <Text look="label" colour={colour} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

interface Props {
  value: KindId;
  /** `name` is the owner's own word, for an animal that isn't listed. */
  onChange(kind: KindId, name?: string): void;
}

function tilesOf(kinds: KindId[], width: TileProps['width'], { value, onChange }: Props): ReactNode {
  return kinds.map((kind) => (
    <Tile
      key={kind}
      icon={CATALOGUE[kind].icon}
      label={CATALOGUE[kind].label}
      width={width}
      isChosen={kind === value}
      onPress={() => onChange(kind)}
    />
  ));
}

function KindSheet(props: Props): ReactNode {
  const [typed, setTyped] = useState('');
  const found = searchKinds(typed);
  const families = [...new Set(found.map((kind) => CATALOGUE[kind].family))];
  const name = typed.trim();
  return (
    <>
      <TextField
        label="Search"
        placeholder="Animal or breed"
        value={typed}
        onChangeText={setTyped}
        autoCorrect={false}
        maxLength={40}
      />
      {families.map((family) => (
        <Column key={family} gap="xs">
          <Text look="label" colour="muted">
            {family}
          </Text>
          <Row wrap role="radiogroup" aria-label={family} style={styles.tiles}>
            {tilesOf(
              found.filter((kind) => CATALOGUE[kind].family === family),
              'third',
              props,
            )}
          </Row>
        </Column>
      ))}
      {name !== '' && (
        <Button
          label={`Add “${name}” as another animal`}
          look={found.length > 0 ? 'link' : 'soft'}
          onPress={() => props.onChange('other', name)}
        />
      )}
    </>
  );
}

export function KindField({ value, onChange }: Props): ReactNode {
  function pick(kind: KindId, name?: string): void {
    closeSheet();
    onChange(kind, name);
  }
  const search = (): void =>
    openSheet({ title: 'What kind of animal?', content: <KindSheet value={value} onChange={pick} /> });
  // A kind from the sheet takes the place of the last of the usual three.
  const offered = FIRST_OFFERED.includes(value) ? FIRST_OFFERED : [...FIRST_OFFERED.slice(0, -1), value];
  return (
    <Field label="Kind">
      <Row wrap role="radiogroup" aria-label="Kind" style={styles.tiles}>
        {tilesOf(offered, 'share', { value, onChange })}
        <Tile icon="search" label="More" width="share" onPress={search} />
      </Row>
    </Field>
  );
}

const WIDTHS = StyleSheet.create({
  share: { minWidth: 56, flexGrow: 1 },
  third: { minWidth: '31%', maxWidth: '100%' },
});

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    borderRadius: corner.field,
    borderWidth: 1,
  },
  label: { textAlign: 'center' },
});
