import { emailField, newPasswordField, withProof, type UserProfile } from '@tajhiz/contract';
import { isolateLtr } from '@tajhiz/rules';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { takeProfile } from '@/api/account';
import { api } from '@/api/client';
import { refreshDevices } from '@/api/devices';
import { FormScreen, PasswordField, TypedField, useSchemaForm } from '@/components/form';
import { Button, SectionHeading, showToast, Text } from '@/components/ui';
import { goBack } from '@/lib/navigation';
import { CodeScreen } from './CodeScreen';
import { ProofFields } from './ProofFields';
import { ResendCode, useCodeSender } from './ResendCode';

const passwordForm = withProof({ newPassword: newPasswordField });
const emailForm = withProof({ newEmail: emailField });

function finish(profile: UserProfile, message: string): void {
  takeProfile(profile);
  showToast({ message });
  goBack('/security');
}

export function PasswordChange({ profile }: { profile: UserProfile }): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(passwordForm, { newPassword: '' });
  return (
    <FormScreen
      title={t('account.password.label')}
      backTo="/security"
      form={form}
      guarded={false}
      submitLabel={t(profile.hasPassword ? 'account.password.change' : 'account.password.set')}
      onSubmit={async (body) => {
        finish(await api.savePassword({ body }), t('account.password.saved'));
        void refreshDevices();
      }}
    >
      <PasswordField
        fresh
        control={form.control}
        name="newPassword"
        label={t('account.password.new')}
        hint={t('account.password.ruleAndEffect')}
      />
      <SectionHeading title={t('account.proof.heading')} />
      <ProofFields form={form} />
    </FormScreen>
  );
}

export function EmailChange({ profile }: { profile: UserProfile }): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(emailForm, { newEmail: '' });
  const [sentTo, setSentTo] = useState<string | null>(null);
  if (sentTo) {
    return (
      <CodeScreen
        title={t('account.emailChange.title')}
        submitLabel={t('account.emailChange.confirm')}
        sentTo={sentTo}
        onSubmit={async (body) =>
          finish(await api.confirmEmailChange({ body }), t('account.emailChange.done'))
        }
      >
        <Button
          kind="link"
          label={t('account.emailChange.restart')}
          onPress={() => setSentTo(null)}
        />
      </CodeScreen>
    );
  }
  return (
    <FormScreen
      title={t('account.emailChange.title')}
      backTo="/security"
      form={form}
      guarded={false}
      submitLabel={t('account.emailChange.submit')}
      onSubmit={async (body) => {
        await api.startEmailChange({ body });
        setSentTo(body.newEmail);
      }}
    >
      <Text ink="soft">{t('account.emailChange.intro', { email: isolateLtr(profile.email) })}</Text>
      <TypedField
        control={form.control}
        name="newEmail"
        kind="email"
        label={t('account.emailChange.label')}
      />
      <SectionHeading title={t('account.proof.heading')} />
      <ProofFields form={form} />
    </FormScreen>
  );
}

export function EmailVerification({ profile }: { profile: UserProfile }): ReactNode {
  const { t } = useTranslation();
  const sender = useCodeSender(() => api.sendConfirmationCode());
  const sendFirstCode = useEffectEvent(() => void sender.send());
  useEffect(() => sendFirstCode(), []);
  return (
    <CodeScreen
      title={t('account.verify.title')}
      submitLabel={t('account.verify.action')}
      sentTo={sender.resendAt === null ? null : profile.email}
      onSubmit={async (body) => finish(await api.verifyEmail({ body }), t('account.verify.done'))}
    >
      <ResendCode sender={sender} />
    </CodeScreen>
  );
}
