import { hasArabicLetters } from '@tajhiz/rules';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useRightToLeft } from '@/stores/preferences';
import { RADIUS, SPACE, themedStyles, usePalette, useReadingWidth } from '@/theme';
import { physicalSide, VOICE_STYLES } from '@/theme/typography';
import { IconButton } from './Button';
import { Icon } from './Icon';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  /** For an email, a phone number or a code, which reads left to right in both languages. */
  ltr?: boolean;
  start?: ReactNode;
  end?: ReactNode;
}

/** The bare box. In a form, use the fields, which add the label and the error. */
export function Input({ invalid, ltr, start, end, style, ...input }: InputProps): ReactNode {
  const styles = useInputFrame();
  const palette = usePalette();
  const rightToLeft = useRightToLeft();
  const [focused, setFocused] = useState(false);
  const script = hasArabicLetters(input.value || (input.placeholder ?? '')) ? 'arabic' : 'latin';
  const { fontFamily, fontSize, writingDirection } = VOICE_STYLES[script].input;
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {start && <View style={styles.start}>{start}</View>}
      <TextInput
        aria-invalid={invalid}
        placeholderTextColor={palette.inkFaint}
        cursorColor={palette.accentInk}
        maxFontSizeMultiplier={2}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          input.onBlur?.(event);
        }}
        style={[
          styles.input,
          { fontFamily, fontSize, textAlign: physicalSide('start', rightToLeft) },
          { writingDirection: ltr ? 'ltr' : writingDirection },
          input.multiline && styles.multiline,
          style,
        ]}
      />
      {end}
    </View>
  );
}

interface SearchBoxProps extends InputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** The width at which every search box has room for its own placeholder. */
const SMALLEST_PHONE = 320;

/** A placeholder cannot wrap, so with large text it gives way to one word. */
export function useSearchPlaceholder(wanted: string): string {
  const { t } = useTranslation();
  return useReadingWidth() < SMALLEST_PHONE ? t('catalog.search.label') : wanted;
}

export function SearchBox({ label, placeholder = label, ...input }: SearchBoxProps): ReactNode {
  const { t } = useTranslation();
  const shown = useSearchPlaceholder(placeholder);
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={shown}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={100}
      start={<Icon icon={Search} ink="faint" />}
      end={
        input.value !== '' && (
          <IconButton
            icon={X}
            size={18}
            ink="faint"
            label={t('common.clear')}
            onPress={() => input.onChangeText('')}
          />
        )
      }
      {...input}
    />
  );
}

/** For a button that looks like an input and opens a picker. */
export const useInputFrame = themedStyles((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: palette.inputBorder,
    backgroundColor: palette.card,
  },
  padded: { gap: SPACE.md, paddingHorizontal: 14 },
  focused: {
    borderColor: palette.accentInk,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: palette.accentInk,
  },
  invalid: { borderColor: palette.tones.danger.ink, outlineColor: palette.tones.danger.ink },
  start: { paddingStart: 14 },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 14,
    paddingVertical: SPACE.sm,
    color: palette.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 112, paddingVertical: SPACE.md, textAlignVertical: 'top' },
}));
