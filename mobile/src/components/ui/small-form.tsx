// A small form, in a sheet or a card, with one button.
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { Button } from './button';
import { ErrorText } from './text';
import { failureMessage } from './toast-store';

interface Props<Output> {
  schema: z.ZodType<Output>;
  initial: FieldValues;
  button: string;
  save(output: Output): Promise<unknown>;
  children: ReactNode;
}

export function SmallForm<Output>({ schema, initial, button, save, children }: Props<Output>): ReactNode {
  const form = useForm<FieldValues, unknown, Output>({
    resolver: zodResolver(schema as z.ZodType<Output, FieldValues>),
    defaultValues: initial as DefaultValues<FieldValues>,
  });
  const submit = form.handleSubmit((output) =>
    save(output).catch((error) => form.setError('root', { message: failureMessage(error) })),
  );
  return (
    <FormProvider {...form}>
      {children}
      <ErrorText>{form.formState.errors.root?.message}</ErrorText>
      <Button label={button} onPress={submit} />
    </FormProvider>
  );
}
