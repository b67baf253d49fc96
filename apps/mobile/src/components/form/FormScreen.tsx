import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Button, Column, RetryBanner, Screen } from '@/components/ui';
import type { ScreenOptions } from '@/components/ui/Screen';
import { submitForm, type SchemaForm } from './form';
import { FormProblem } from './FormProblem';
import { useLeaveGuard } from './useLeaveGuard';

interface FormScreenProps<Typed extends FieldValues, Read> extends Omit<ScreenOptions, 'scroll'> {
  form: SchemaForm<Typed, Read>;
  submitLabel: string;
  onSubmit: (values: Read) => unknown;
  danger?: boolean;
  /** Turn it off where there is nothing worth keeping, such as a password or a code. */
  guarded?: boolean;
  /** For a form that saves on the phone, and so needs no warning when offline. */
  local?: boolean;
}

/** A form as a screen: its error and its button stay above the keyboard, and its edits are guarded. */
export function FormScreen<Typed extends FieldValues, Read>({
  form,
  submitLabel,
  onSubmit,
  danger,
  guarded = true,
  local,
  top,
  footer,
  children,
  ...screen
}: FormScreenProps<Typed, Read>): ReactNode {
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  useLeaveGuard(guarded && isDirty && !isSubmitting);
  return (
    <Screen
      {...screen}
      top={
        <>
          {top}
          {!local && <RetryBanner />}
        </>
      }
      footer={
        <>
          <FormProblem control={form.control} />
          <Button
            kind={danger ? 'danger' : 'primary'}
            label={submitLabel}
            busy={isSubmitting}
            onPress={() => void submitForm(form, onSubmit)}
          />
          {footer}
        </>
      }
    >
      <Column gap="lg">{children}</Column>
    </Screen>
  );
}
