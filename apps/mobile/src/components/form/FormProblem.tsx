import type { ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { fieldMessage } from '@/lib/failures';
import { fieldsShownOf } from './form';

/** Every error of a form as [path, code], however deep its field is nested. */
function errorsIn(errors: object, prefix = ''): [string, string][] {
  return Object.entries(errors).flatMap(([name, error]: [string, { message?: unknown }?]) => {
    if (!error || typeof error !== 'object' || name === 'ref') return [];
    if (typeof error.message === 'string') return [[prefix + name, error.message]];
    return errorsIn(error, `${prefix}${name}.`);
  });
}

/** The form-level error: a failed save, or the error of a field that is not on screen. */
export function FormProblem<Typed extends FieldValues, Read>({
  control,
}: {
  control: Control<Typed, unknown, Read>;
}): ReactNode {
  // react-hook-form changes its errors in place, which memoising would hide.
  'use no memo';
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  const all = errorsIn(errors);
  if (all.length === 0) return null;
  const unseen = all.find(([name]) => !fieldsShownOf(control).has(name));
  const message =
    errors.root?.message ?? (unseen ? fieldMessage(t, unseen[1]) : t('common.form.checkFields'));
  return <Notice tone="danger" message={message} />;
}
