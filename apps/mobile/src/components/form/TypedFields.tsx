import { CURRENCY_MARK } from '@tajhiz/rules';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, Input, Text } from '@/components/ui';
import type { InputProps } from '@/components/ui/Input';
import { useLanguage } from '@/stores/preferences';
import { SPACE } from '@/theme';
import { VOICE_STYLES } from '@/theme/typography';
import { FieldFrame } from './FieldFrame';
import { useBoundField, type FieldProps } from './form';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, ltr: true } as const;

/** The keypad and autofill that each kind of text needs. */
const KINDS = {
  text: {},
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  phone: { ...VERBATIM, inputMode: 'tel', autoComplete: 'tel' },
  digits: { ...VERBATIM, inputMode: 'numeric' },
  reference: { ...VERBATIM, autoCapitalize: 'characters' },
} satisfies Record<string, InputProps>;

type TypedFieldProps<Typed extends FieldValues, Read> = FieldProps<Typed, Read> &
  Omit<InputProps, 'value' | 'onChangeText' | 'onBlur' | 'ref'> & { kind?: keyof typeof KINDS };

/** The form holds the text as typed. Its schema reads it as a phone number, an amount and so on. */
export function TypedField<Typed extends FieldValues, Read>(
  props: TypedFieldProps<Typed, Read>,
): ReactNode {
  const { control, name, label, hint, optional, kind = 'text', ...input } = props;
  const { ref, value, onChange, onBlur, problem } = useBoundField({ control, name, label });
  return (
    <FieldFrame label={label} hint={hint} optional={optional} problem={problem}>
      <Input
        aria-label={label}
        {...KINDS[kind]}
        {...input}
        ref={ref}
        value={String(value ?? '')}
        onChangeText={onChange}
        onBlur={onBlur}
        invalid={problem !== undefined}
      />
    </FieldFrame>
  );
}

/** `fresh` asks password managers for a new password rather than the saved one. */
export function PasswordField<Typed extends FieldValues, Read>({
  fresh,
  ...field
}: TypedFieldProps<Typed, Read> & { fresh?: boolean }): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <TypedField
      {...VERBATIM}
      secureTextEntry={!shown}
      autoComplete={fresh ? 'new-password' : 'current-password'}
      end={
        <IconButton
          icon={shown ? EyeOff : Eye}
          size={20}
          ink="faint"
          label={t(shown ? 'common.form.hideTyped' : 'common.form.showTyped')}
          onPress={() => setShown(!shown)}
        />
      }
      {...field}
    />
  );
}

/** One input rather than six boxes, so that paste and autofill work. */
export function CodeField<Typed extends FieldValues, Read>(
  field: TypedFieldProps<Typed, Read>,
): ReactNode {
  return <TypedField kind="digits" autoComplete="one-time-code" style={styles.code} {...field} />;
}

/** Goes with the contract's `typedAmountField`. */
export function AmountField<Typed extends FieldValues, Read>(
  field: TypedFieldProps<Typed, Read>,
): ReactNode {
  const language = useLanguage();
  return (
    <TypedField
      {...VERBATIM}
      inputMode="decimal"
      end={
        <Text voice="stamp" ink="faint" style={styles.unit}>
          {CURRENCY_MARK[language]}
        </Text>
      }
      {...field}
    />
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: VOICE_STYLES.latin.hero.fontFamily,
    fontSize: VOICE_STYLES.latin.hero.fontSize,
    letterSpacing: SPACE.sm,
    textAlign: 'center',
  },
  unit: { paddingHorizontal: SPACE.md },
});
