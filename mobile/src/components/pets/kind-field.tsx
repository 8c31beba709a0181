// The commonest kinds in one tap, and every other in a sheet with a search.
import { CATALOGUE, KINDS, searchKinds, type KindId } from '@pet-care/core';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Field, TextField } from '@/components/ui/field';
import { Icon, type IconName } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { usePalette } from '@/components/ui/palette';
import { closeSheet, openSheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { corner, pressedLook, space } from '@/theme';

const FIRST_OFFERED = KINDS.slice(0, 3);
const LONGEST_ON_ONE_LINE = 10;

interface TileProps {
  icon: IconName;
  label: string;
  /** Left out for a tile that only opens the sheet. */
  isChosen?: boolean;
  onPress(): void;
}

function Tile({ icon, label, isChosen, onPress }: TileProps): ReactNode {
  const { skyWash, card, sky, line } = usePalette();
  const colour = isChosen ? 'sky' : 'ink';
  return (
    <Pressable
      role={isChosen === undefined ? 'button' : 'radio'}
      aria-checked={isChosen}
      onPress={onPress}
      style={({ pressed }) => [
        styles.tile,
        { backgroundColor: isChosen ? skyWash : card, borderColor: isChosen ? sky : line },
        pressed && pressedLook,
      ]}
    >
      <Icon name={icon} size={28} colour={colour} />
      <Text look="label" colour={colour} style={styles.label}>
        {label.length > LONGEST_ON_ONE_LINE ? label.replace(' ', '\n') : label}
      </Text>
    </Pressable>
  );
}

interface Props {
  value: KindId;
  /** `name` is the owner's own word, for an animal that isn't listed. */
  onChange(kind: KindId, name?: string): void;
}

function KindTile({ kind, value, onChange }: Props & { kind: KindId }): ReactNode {
  const { icon, label } = CATALOGUE[kind];
  return <Tile icon={icon} label={label} isChosen={kind === value} onPress={() => onChange(kind)} />;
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
          <View role="radiogroup" aria-label={family} style={styles.grid}>
            {found
              .filter((kind) => CATALOGUE[kind].family === family)
              .map((kind) => (
                <View key={kind} style={styles.cell}>
                  <KindTile kind={kind} {...props} />
                </View>
              ))}
          </View>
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
        {offered.map((kind) => (
          <KindTile key={kind} kind={kind} value={value} onChange={onChange} />
        ))}
        <Tile icon="search" label="More" onPress={search} />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { minWidth: '33.3%', maxWidth: '100%', padding: space.xs },
  tile: {
    minWidth: 56,
    maxWidth: '100%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    borderRadius: corner.field,
    borderWidth: 1,
  },
  label: { textAlign: 'center' },
});
