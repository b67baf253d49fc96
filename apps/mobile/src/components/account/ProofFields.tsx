import type { IdentityProof } from '@tajhiz/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/api/account';
import { api } from '@/api/client';
import { CodeField, PasswordField, type SchemaForm } from '@/components/form';
import { Button, Column, Text } from '@/components/ui';
import { CodeSentCard } from './CodeSentCard';
import { ResendCode, useCodeSender } from './ResendCode';

/** The password or an emailed code, whichever the user can give, for a `withProof` schema. */
export function ProofFields<Typed extends IdentityProof, Read>(props: {
  form: SchemaForm<Typed, Read>;
}): ReactNode {
  const { t } = useTranslation();
  const { control, setValue, clearErrors } = props.form as unknown as SchemaForm<
    IdentityProof,
    IdentityProof
  >;
  const { email = '', hasPassword = true } = useProfile().data ?? {};
  const sender = useCodeSender(() => api.sendConfirmationCode());
  const [prefersCode, setPrefersCode] = useState(false);
  const byCode = prefersCode || !hasPassword;

  // The field on screen is required and the other is left out.
  useEffect(() => {
    setValue('password', byCode ? undefined : '');
    setValue('code', byCode ? '' : undefined);
    clearErrors(['password', 'code']);
  }, [byCode, setValue, clearErrors]);

  if (!byCode) {
    return (
      <Column gap="none">
        <PasswordField control={control} name="password" label={t('account.proof.password')} />
        <Button
          kind="link"
          label={t('account.proof.useCode')}
          onPress={() => {
            setPrefersCode(true);
            void sender.send();
          }}
        />
      </Column>
    );
  }
  return (
    <Column>
      {sender.resendAt === null && <Text ink="soft">{t('account.proof.byCode')}</Text>}
      {sender.resendAt !== null && <CodeSentCard email={email} />}
      <Column gap="none">
        <CodeField control={control} name="code" label={t('account.code.label')} />
        <ResendCode sender={sender} />
        {hasPassword && (
          <Button
            kind="link"
            label={t('account.proof.usePassword')}
            onPress={() => setPrefersCode(false)}
          />
        )}
      </Column>
    </Column>
  );
}
