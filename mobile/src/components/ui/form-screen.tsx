// A screen with one form: Save stays in reach, a failure is shown, and typed text isn't lost without a question.
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { guardLeaving } from '@/lib/leaving';
import { Button } from './button';
import { Screen, goBack } from './screen';
import { ask } from './question';
import { ErrorText } from './text';
import { failureMessage } from './toast-store';

interface Props<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** Resolves to the step that leaves the screen, or to nothing in order to stay. */
  save(output: Output): Promise<(() => void) | undefined>;
  children: ReactNode;
}

/** Repeated beside Save, because the field that it belongs to may be scrolled out of sight. */
function firstCause(errors: object): string | undefined {
  if ('message' in errors && typeof errors.message === 'string') return errors.message;
  return Object.values(errors)
    .filter((inner) => inner && typeof inner === 'object')
    .map(firstCause)
    .find(Boolean);
}

export function FormScreen<Values extends FieldValues, Output>({
  title,
  form,
  save,
  children,
}: Props<Values, Output>): ReactNode {
  const navigation = useNavigation();
  const [leave, setLeave] = useState<() => void>();
  const [failure, setFailure] = useState<string>();
  const { isDirty, errors } = form.formState;

  usePreventRemove(isDirty && !leave, async ({ data }) => {
    const question = {
      title: 'Discard your changes?',
      confirm: 'Discard',
      cancel: 'Keep editing',
      isDestructive: true,
    };
    if (await ask(question)) navigation.dispatch(data.action);
  });
  useEffect(() => (isDirty && !leave ? guardLeaving(goBack) : undefined), [isDirty, leave]);
  useEffect(() => leave?.(), [leave]);

  const submit = form.handleSubmit(async (output) => {
    setFailure(undefined);
    try {
      const next = leave ? undefined : await save(output);
      if (next) setLeave(() => next);
    } catch (error) {
      setFailure(failureMessage(error));
    }
  });

  const cause = firstCause(errors);
  const footer = (
    <>
      <ErrorText>{cause ? `Not saved. ${cause}` : failure}</ErrorText>
      <Button label="Save" onPress={submit} />
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen title={title} footer={footer}>
        {children}
      </Screen>
    </FormProvider>
  );
}
