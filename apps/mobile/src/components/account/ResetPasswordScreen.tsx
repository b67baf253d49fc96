import { emailedCodeField, newPasswordField } from '@tajhiz/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { resetPassword } from '@/api/signIn';
import { CodeField, FormScreen, PasswordField, useSchemaForm } from '@/components/form';
import { Column } from '@/components/ui';
import { CodeSentCard } from './CodeSentCard';
import { arrive } from './errand';

const resetForm = z.object({ code: emailedCodeField, newPassword: newPasswordField });

export function ResetPasswordScreen({
  email,
  children,
}: {
  email: string;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(resetForm, { code: '', newPassword: '' });
  return (
    <FormScreen
      title={t('account.reset.title')}
      form={form}
      guarded={false}
      submitLabel={t('account.reset.submit')}
      onSubmit={async (values) => arrive(await resetPassword({ ...values, email }))}
    >
      <CodeSentCard email={email} />
      <CodeField autoFocus control={form.control} name="code" label={t('account.code.label')} />
      <PasswordField
        fresh
        control={form.control}
        name="newPassword"
        label={t('account.password.new')}
        hint={t('account.password.ruleAndEffect')}
      />
      <Column gap="none">{children}</Column>
    </FormScreen>
  );
}
