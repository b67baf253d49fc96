import { zodResolver } from '@hookform/resolvers/zod';
import { CallFailure } from '@tajhiz/contract';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useController,
  useForm,
  type Control,
  type ControllerRenderProps,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { failureMessage, fieldMessage } from '@/lib/failures';
import { i18n } from '@/lib/i18n';

export type SchemaForm<Typed extends FieldValues, Read> = UseFormReturn<Typed, unknown, Read>;

/** A form over one of the contract's schemas. `initial` is read once: a refetch never refills it. */
export function useSchemaForm<Typed extends FieldValues, Read extends FieldValues>(
  schema: z.ZodType<Read, Typed>,
  initial: DefaultValues<NoInfer<Typed>>,
): SchemaForm<Typed, Read> {
  return useForm({ resolver: zodResolver(schema), defaultValues: initial });
}

const submitting = new WeakSet<object>();

/**
 * Checks the form, then runs `action` with the values as the schema reads them. What the action
 * throws lands on the fields that the server names, or else in `FormProblem`. Nothing typed is lost.
 */
export async function submitForm<Typed extends FieldValues, Read>(
  form: SchemaForm<Typed, Read>,
  action: (values: Read) => unknown,
): Promise<void> {
  if (submitting.has(form.control)) return;
  submitting.add(form.control);
  await form
    .handleSubmit(async (values) => {
      try {
        await action(values);
        form.reset(form.getValues(), { keepValues: true, keepIsSubmitted: true });
      } catch (error) {
        const fields = error instanceof CallFailure ? Object.entries(error.fields) : [];
        fields.forEach(([name, message], index) =>
          form.setError(name as FieldPath<Typed>, { message }, { shouldFocus: index === 0 }),
        );
        if (fields.length === 0) form.setError('root', { message: failureMessage(i18n.t, error) });
      }
    })()
    .finally(() => submitting.delete(form.control));
}

export interface FieldProps<Typed extends FieldValues, Read> {
  control: Control<Typed, unknown, Read>;
  name: FieldPath<Typed>;
  label: string;
  hint?: string;
  optional?: boolean;
}

const shownFields = new WeakMap<object, Set<string>>();

/** The fields that are on screen, and so show their own errors. */
export function fieldsShownOf(control: object): Set<string> {
  const names = shownFields.get(control) ?? new Set<string>();
  shownFields.set(control, names);
  return names;
}

/** Binds a field to its form, and puts its error into words. */
export function useBoundField<Typed extends FieldValues, Read>({
  control,
  name,
}: FieldProps<Typed, Read>): ControllerRenderProps<Typed> & { problem: string | undefined } {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  useEffect(() => {
    fieldsShownOf(control).add(name);
    return () => void fieldsShownOf(control).delete(name);
  }, [control, name]);
  return { ...field, problem: fieldState.error && fieldMessage(t, fieldState.error.message) };
}
