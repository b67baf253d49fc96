import { currentPasswordField, emailField, newPasswordField } from '@tajhiz/contract';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { sendSignInCode, signIn, signUp } from '@/api/signIn';
import {
  FormScreen,
  PasswordField,
  submitForm,
  TypedField,
  useSchemaForm,
} from '@/components/form';
import { Button, Column, SectionHeading, SegmentedTabs, Text } from '@/components/ui';
import { useSession } from '@/stores/session';
import { CodeScreen } from './CodeScreen';
import { arrive, useErrand } from './errand';
import { ResendCode, SendingProblem, useCodeSender } from './ResendCode';
import { ResetPasswordScreen } from './ResetPasswordScreen';

const FORMS = {
  signIn: z.object({ email: emailField, password: currentPasswordField }),
  signUp: z.object({ email: emailField, password: newPasswordField }),
};
type Mode = keyof typeof FORMS;
type MailedStep = 'code' | 'reset';

/** Every way in is a step of one route, so that one step back returns to where it was asked for. */
export function SignInFlow(): ReactNode {
  const { t } = useTranslation();
  const reason = useErrand(({ errand }) => errand?.reason) ?? 'account';
  const [mode, setMode] = useState<Mode>('signIn');
  const [mailed, setMailed] = useState<{ step: MailedStep; email: string } | null>(null);
  const form = useSchemaForm(FORMS[mode], { email: '', password: '' });
  const typedEmail = (): string => emailField.parse(form.getValues('email'));
  const sender = useCodeSender(() => sendSignInCode(typedEmail()));

  // Back from a code leads to the first step. Only signing in leaves the route from there.
  const navigation = useNavigation();
  usePreventRemove(mailed !== null, ({ data }) => {
    if (useSession.getState().userId === null) setMailed(null);
    else navigation.dispatch(data.action);
  });

  async function mailCodeFor(step: MailedStep): Promise<void> {
    form.clearErrors();
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    if (await sender.send()) setMailed({ step, email: typedEmail() });
  }

  async function enter(values: { email: string; password: string }): Promise<void> {
    await arrive(await (mode === 'signIn' ? signIn(values) : signUp(values)));
  }

  if (mailed) {
    const { step, email } = mailed;
    const links = (
      <>
        <ResendCode sender={sender} />
        <Button kind="link" label={t('account.code.otherEmail')} onPress={() => setMailed(null)} />
      </>
    );
    if (step === 'reset') return <ResetPasswordScreen email={email}>{links}</ResetPasswordScreen>;
    return (
      <CodeScreen
        title={t('account.code.title')}
        submitLabel={t('account.signIn.submit')}
        sentTo={email}
        onSubmit={async ({ code }) => arrive(await signIn({ email, code }))}
      >
        {links}
      </CodeScreen>
    );
  }

  return (
    <FormScreen
      title={t(`account.${mode}.title`)}
      form={form}
      guarded={false}
      submitLabel={t(`account.${mode}.submit`)}
      onSubmit={enter}
      top={
        <SegmentedTabs
          tabs={[
            { value: 'signIn', label: t('account.signIn.tab') },
            { value: 'signUp', label: t('account.signUp.tab') },
          ]}
          value={mode}
          onChange={(chosen) => {
            form.clearErrors();
            setMode(chosen);
          }}
        />
      }
    >
      <Text ink="soft">
        {mode === 'signIn' ? t(`account.gate.reasons.${reason}`) : t('account.signUp.intro')}
      </Text>
      <TypedField
        control={form.control}
        name="email"
        kind="email"
        autoComplete="username"
        label={t('account.email')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <Column gap="none">
        <PasswordField
          control={form.control}
          name="password"
          fresh={mode === 'signUp'}
          label={t('account.password.label')}
          hint={mode === 'signUp' ? t('account.password.rule') : undefined}
          enterKeyHint="go"
          onSubmitEditing={() => void submitForm(form, enter)}
        />
        {mode === 'signIn' && (
          <Button
            kind="link"
            label={t('account.reset.open')}
            onPress={() => void mailCodeFor('reset')}
          />
        )}
      </Column>
      <SectionHeading title={t('account.signIn.withoutPassword')} />
      <SendingProblem sender={sender} />
      <Button
        kind="secondary"
        icon={Mail}
        label={t('account.code.ask')}
        busy={sender.sending}
        onPress={() => void mailCodeFor('code')}
      />
    </FormScreen>
  );
}
