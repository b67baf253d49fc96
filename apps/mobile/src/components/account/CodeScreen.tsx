import { emailedCodeField } from '@tajhiz/contract';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { CodeField, FormScreen, submitForm, useSchemaForm } from '@/components/form';
import { Column } from '@/components/ui';
import { CodeSentCard } from './CodeSentCard';

const codeForm = z.object({ code: emailedCodeField });

interface CodeScreenProps {
  title: string;
  submitLabel: string;
  /** Where the code went. Null until it has left. */
  sentTo: string | null;
  onSubmit: (body: { code: string }) => Promise<void>;
  /** Links under the field, such as to send the code again. */
  children: ReactNode;
}

/** Takes an emailed code, and submits it by itself once it is whole, as after autofill. */
export function CodeScreen({ sentTo, children, ...screen }: CodeScreenProps): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(codeForm, { code: '' });
  const whole = emailedCodeField.safeParse(useWatch({ control: form.control, name: 'code' })).data;
  const submit = useEffectEvent(() => void submitForm(form, screen.onSubmit));
  useEffect(() => {
    if (whole) submit();
  }, [whole]);
  return (
    <FormScreen form={form} guarded={false} backTo="/account" {...screen}>
      {sentTo !== null && <CodeSentCard email={sentTo} />}
      <CodeField autoFocus control={form.control} name="code" label={t('account.code.label')} />
      <Column gap="none">{children}</Column>
    </FormScreen>
  );
}
