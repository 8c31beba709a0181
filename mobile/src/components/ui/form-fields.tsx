// Fields bound to the react-hook-form of the nearest FormProvider.
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Choice, type Option } from './chips';
import { Field, TextField, type FieldProps, type TextFieldProps } from './field';
import { Picker, type PickerProps } from './picker';
import { SwitchRow } from './switch-row';

type Named<Props> = Omit<Props, 'error'> & { name: string };

export function FormText({ name, ...props }: Named<TextFieldProps>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value as string}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function FormPicker({
  name,
  mode,
  optional,
  ...props
}: Named<FieldProps> & Pick<PickerProps, 'mode' | 'optional'>): ReactNode {
  const { field, fieldState } = useController({ name });
  return (
    <Field {...props} error={fieldState.error?.message}>
      <Picker
        mode={mode}
        optional={optional}
        label={props.label}
        value={field.value as string}
        onChange={field.onChange}
        hasError={fieldState.invalid}
      />
    </Field>
  );
}

export function FormChoice({
  name,
  options,
  ...props
}: Named<FieldProps> & { options: readonly Option<string>[] }): ReactNode {
  const { field, fieldState } = useController({ name });
  return (
    <Field {...props} error={fieldState.error?.message}>
      <Choice label={props.label} options={options} value={field.value as string} onChange={field.onChange} />
    </Field>
  );
}

export function FormSwitch({ name, label, hint }: Named<FieldProps>): ReactNode {
  const { field } = useController({ name });
  return <SwitchRow label={label} hint={hint} value={field.value as boolean} onChange={field.onChange} />;
}
