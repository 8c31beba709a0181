import { createContext, use, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps, type TextStyle, type ViewStyle } from 'react-native';
import { corner, lettering, size, space } from '@/theme';
import { Column } from './layout';
import { usePalette } from './palette';
import { SheetTextInput } from './sheet-text-input';
import { Caption, ErrorText, Text } from './text';
import { followingTextSize } from './text-size';

export const InSheet = createContext(false);

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  grow?: boolean;
}

export function Field({ label, hint, error, grow, children }: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="xs" grow={grow} style={grow && { alignSelf: 'flex-start' }}>
      <Text look="label" colour="muted">
        {label}
      </Text>
      {children}
      {error ? <ErrorText>{error}</ErrorText> : <Caption>{hint}</Caption>}
    </Column>
  );
}

export function useInputBox(hasError: boolean): TextStyle & ViewStyle {
  const { card, danger, outline, ink } = usePalette();
  return {
    minHeight: size.field,
    paddingHorizontal: space.md,
    borderRadius: corner.field,
    borderWidth: 1,
    borderColor: hasError ? danger : outline,
    backgroundColor: card,
    color: ink,
    ...followingTextSize({ fontSize: lettering.body.fontSize }),
  };
}

export type TextFieldProps = FieldProps & TextInputProps & { ref?: Ref<TextInput> };

export function TextField({ label, hint, error, grow, style, ...props }: TextFieldProps): ReactNode {
  const box = useInputBox(!!error);
  const { muted } = usePalette();
  const Input = use(InSheet) ? SheetTextInput : TextInput;
  return (
    <Field label={label} hint={hint} error={error} grow={grow}>
      <Input
        aria-label={label}
        aria-invalid={!!error}
        placeholderTextColor={muted}
        style={[box, props.multiline && { minHeight: 76, paddingVertical: space.md, textAlignVertical: 'top' }, style]}
        {...props}
      />
    </Field>
  );
}
