import { westernDigits } from '@tajhiz/rules';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { RADIUS, themedStyles, TOUCH_SIZE } from '@/theme';
import { VOICE_STYLES } from '@/theme/typography';
import { IconButton } from './Button';

interface QuantityStepperProps {
  value: number;
  onChange: (quantity: number) => void;
  max: number;
  /** Names the quantity for a screen reader, where a screen has several. */
  label?: string;
}

/** From 1 to `max`, by steps or typed. A value above `max` is shown as it is, never trimmed. */
export function QuantityStepper({ value, onChange, max, label }: QuantityStepperProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  // The field may be empty on the way to another number, so its text is kept apart from the value.
  const [typed, setTyped] = useState<string | null>(null);

  function change(quantity: number): void {
    const allowed = Math.max(1, Math.min(quantity, max));
    setTyped(null);
    if (allowed !== value) onChange(allowed);
  }

  function type(text: string): void {
    const quantity = Number(westernDigits(text).replace(/\D/g, ''));
    if (quantity === 0) setTyped('');
    else change(quantity);
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        size={16}
        label={t('common.quantity.less')}
        disabled={value <= 1}
        onPress={() => change(value - 1)}
      />
      <TextInput
        aria-label={label ?? t('common.quantity.label')}
        inputMode="numeric"
        selectTextOnFocus
        maxFontSizeMultiplier={1.4}
        value={typed ?? String(value)}
        onChangeText={type}
        onBlur={() => setTyped(null)}
        style={styles.input}
      />
      <IconButton
        icon={Plus}
        size={16}
        label={t('common.quantity.more')}
        disabled={value >= max}
        onPress={() => change(value + 1)}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  stepper: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: palette.inputBorder,
    backgroundColor: palette.card,
  },
  input: {
    width: TOUCH_SIZE,
    padding: 0,
    textAlign: 'center',
    color: palette.ink,
    fontFamily: VOICE_STYLES.latin.price.fontFamily,
    fontSize: VOICE_STYLES.latin.price.fontSize,
  },
}));
