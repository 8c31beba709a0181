// The browser's own date and time inputs.
import type { CSSProperties, ReactNode } from 'react';
import { space } from '@/theme';
import { useInputBox } from './field';
import type { PickerProps } from './picker';

export function Picker({ mode, label, value, onChange, hasError }: PickerProps): ReactNode {
  const { paddingHorizontal: _padding, ...box } = useInputBox(!!hasError);
  const style = {
    ...box,
    paddingInline: space.md,
    borderStyle: 'solid',
    boxSizing: 'border-box',
    width: '100%',
    minWidth: 0,
    fontFamily: 'inherit',
  };
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={hasError}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={style as CSSProperties}
    />
  );
}
