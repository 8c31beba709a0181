// The system's date and time picker. Values are "YYYY-MM-DD" and "HH:mm", with no zone.
import DateTimePicker from '@react-native-community/datetimepicker';
import { dateAt, formatDate, timeAt } from '@pet-care/core';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, Pressable } from 'react-native';
import { timeZone } from '@/lib/device';
import { pressedLook } from '@/theme';
import { IconButton } from './button';
import { useInputBox } from './field';
import { Row } from './layout';
import { Text } from './text';

export interface PickerProps {
  mode: 'date' | 'time';
  label: string;
  value: string;
  onChange(value: string): void;
  hasError?: boolean;
  /** May be left empty. */
  optional?: boolean;
}

const valueAt = (mode: PickerProps['mode'], instant: number, zone: string): string =>
  (mode === 'date' ? dateAt : timeAt)(instant, zone);

export function Picker({ mode, label, value, onChange, hasError, optional }: PickerProps): ReactNode {
  const box = useInputBox(!!hasError);
  const [openedWith, setOpenedWith] = useState<string>();
  const shown = value || openedWith;

  // Android's dialog goes back to `value` whenever a handler changes, losing what the person has dialled.
  const latestOnChange = useRef(onChange);
  useEffect(() => void (latestOnChange.current = onChange));
  const close = useCallback(() => setOpenedWith(undefined), []);
  const pick = useCallback(
    (_event: unknown, picked: Date) => {
      if (Platform.OS === 'android') close();
      latestOnChange.current(valueAt(mode, +picked, 'UTC'));
    },
    [mode, close],
  );

  function open(): void {
    const start = value || valueAt(mode, Date.now(), timeZone());
    // iOS shows the picker in place, and reports nothing until its value moves.
    if (!value && Platform.OS === 'ios') onChange(start);
    setOpenedWith(start);
  }

  return (
    <>
      <Row>
        <Pressable
          role="button"
          aria-label={label}
          aria-valuetext={value}
          onPress={openedWith ? close : open}
          style={({ pressed }) => [box, { flex: 1, justifyContent: 'center' }, pressed && pressedLook]}
        >
          <Text colour={value ? 'ink' : 'muted'}>
            {!value ? 'Not set' : mode === 'date' ? formatDate(value, 'ddd D MMM YYYY') : value}
          </Text>
        </Pressable>
        {optional && !!value && <IconButton icon="x" label={`Clear ${label}`} onPress={() => onChange('')} />}
      </Row>
      {openedWith && (
        // The picker works in UTC, so the phone's own zone and clock changes can't shift a value.
        <DateTimePicker
          mode={mode}
          value={new Date(mode === 'date' ? `${shown}T12:00Z` : `2000-01-01T${shown}Z`)}
          timeZoneName="UTC"
          display={Platform.OS === 'ios' ? 'spinner' : 'default'}
          onDismiss={close}
          onValueChange={pick}
        />
      )}
    </>
  );
}
