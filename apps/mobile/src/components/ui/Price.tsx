import { CURRENCY_MARK, formatFigure } from '@tajhiz/rules';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLanguage } from '@/stores/preferences';
import type { Ink } from '@/theme';
import { LtrText, Text } from './Text';

interface PriceProps {
  /** As on the wire: `"1250.00"`. */
  mad: string;
  voice?: 'figure' | 'price' | 'hero';
  ink?: Ink;
  /** A price that no longer holds. */
  struck?: boolean;
  /** An amount that is taken off, shown with a minus. */
  deducted?: boolean;
  testID?: string;
}

const NO_BREAK_SPACE = '\u00a0';

/** An amount never shrinks or truncates: the name beside it gives way. */
export function Price({
  mad,
  voice = 'figure',
  ink,
  struck,
  deducted,
  testID,
}: PriceProps): ReactNode {
  const language = useLanguage();
  return (
    <Text
      voice={voice}
      ink={ink}
      testID={testID}
      style={[styles.amount, language === 'ar' && styles.arabic, struck && styles.struck]}
    >
      <LtrText voice={voice} ink={ink}>
        {(deducted ? '−' : '') + formatFigure(mad)}
      </LtrText>
      <Text voice="stamp">{NO_BREAK_SPACE}</Text>
      <Text voice="stamp" ink={ink}>
        {CURRENCY_MARK[language]}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 0 },
  arabic: { writingDirection: 'rtl' },
  struck: { textDecorationLine: 'line-through' },
});
