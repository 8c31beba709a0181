import { useEffect, useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Field } from '@/components/ui/field';
import { Badge } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import type { Picked } from '@/lib/pick';
import { engine } from '@/state/current-engine';
import { pressedLook, size, space } from '@/theme';
import { SourceButtons } from './source-buttons';
import { StoredImage } from './stored-image';

interface Props {
  householdId: string;
  /** Media keys. Their files are uploaded once a saved record names them. */
  value: readonly string[];
  onChange(keys: string[]): void;
  /** With 1, a new photo replaces the old. */
  most: number;
  label?: string;
}

export function PhotoField({ householdId, value, onChange, most, label }: Props): ReactNode {
  const room = most === 1 ? 1 : most - value.length;
  // A photo may be removed while others are still being scaled.
  const latest = useRef(value);
  useEffect(() => void (latest.current = value));

  async function add(photos: Picked[]): Promise<void> {
    const added = await Promise.all(photos.map(({ bytes }) => engine.files.add(bytes)));
    onChange([...latest.current, ...added.map(({ key }) => key)].slice(-most));
  }

  return (
    <Field
      label={label ?? (most === 1 ? 'Photo' : `Photos (up to ${most})`)}
      hint={room === 0 ? 'Remove a photo to add another.' : undefined}
    >
      <Column gap="sm">
        {value.length > 0 && (
          <Row wrap>
            {value.map((key, index) => (
              <View key={`${index} ${key}`}>
                <StoredImage mediaKey={key} size={80} label={`Photo ${index + 1}`} />
                <Pressable
                  role="button"
                  aria-label={`Remove photo ${index + 1}`}
                  onPress={() => onChange(value.filter((_, other) => other !== index))}
                  style={({ pressed }) => [styles.remove, pressed && pressedLook]}
                >
                  <Badge name="x" size={28} tone="muted" />
                </Pressable>
              </View>
            ))}
          </Row>
        )}
        {room > 0 && (
          <SourceButtons householdId={householdId} sources={['camera', 'gallery']} most={room} onPicked={add} />
        )}
      </Column>
    </Field>
  );
}

const styles = StyleSheet.create({
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: size.target,
    height: size.target,
    alignItems: 'flex-end',
    padding: space.xs,
  },
});
