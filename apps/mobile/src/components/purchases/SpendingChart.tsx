import type { PeriodSpending } from '@tajhiz/contract';
import { formatMad, spellDate, toCentimes } from '@tajhiz/rules';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Column, IconButton, Price, Row, Text, Touchable } from '@/components/ui';
import { useLanguage } from '@/stores/preferences';
import { SPACE, themedStyles } from '@/theme';

/** Six bars leave each one a thumb's width on the smallest phone. */
const BARS = 6;
const TALLEST = 72;
const SHORTEST = 4;

/** A year in two halves. It opens on the latest month with a purchase. */
export function SpendingChart({ months }: { months: readonly PeriodSpending[] }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const [picked, setPicked] = useState<string>();
  const chosen =
    months.find((month) => month.period === picked) ??
    months.filter((month) => month.orderCount > 0).at(-1) ??
    months.at(-1);
  if (!chosen) return null;
  const halves = [months.slice(0, -BARS), months.slice(-BARS)];
  const earlier = months.indexOf(chosen) < months.length - BARS;
  const [shown = [], hidden = []] = earlier ? halves : halves.reverse();
  // One scale for both halves, so that turning the page never resizes a month.
  const most = Math.max(...months.map((month) => toCentimes(month.totalMad)));

  return (
    <Card testID="spending">
      <Row gap="none" align="flex-start">
        <Column fill gap="none">
          <Text voice="eyebrow" ink="faint">
            {spellDate(chosen.period, language, 'month')}
          </Text>
          <Price voice="hero" mad={chosen.totalMad} testID="month-total" />
          <Text voice="caption" ink="faint">
            {t('orders.purchases.monthOrders', { count: chosen.orderCount })}
          </Text>
        </Column>
        <IconButton
          icon={earlier ? ChevronRight : ChevronLeft}
          mirrored
          label={t(earlier ? 'orders.purchases.laterMonths' : 'orders.purchases.earlierMonths')}
          onPress={() => setPicked(hidden.at(-1)?.period)}
          style={styles.turn}
        />
      </Row>
      <Row
        role="radiogroup"
        aria-label={t('orders.purchases.byMonth')}
        gap="none"
        align="flex-end"
        style={styles.months}
      >
        {shown.map(({ period, totalMad }) => {
          const selected = period === chosen.period;
          const centimes = toCentimes(totalMad);
          const height = centimes && Math.max(SHORTEST, (centimes / most) * TALLEST);
          return (
            <Touchable
              key={period}
              role="radio"
              aria-checked={selected}
              aria-label={`${spellDate(period, language, 'month')}, ${formatMad(totalMad, language)}`}
              onPress={() => setPicked(period)}
              style={styles.month}
            >
              <View style={styles.plot}>
                <View style={[styles.bar, selected && styles.selected, { height }]} />
              </View>
              <Text
                voice="tab"
                ink={selected ? 'accent' : 'faint'}
                align="center"
                numberOfLines={1}
              >
                {spellDate(period, language, 'shortMonth')}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  turn: { marginEnd: -SPACE.md, marginTop: -SPACE.xs },
  months: { marginHorizontal: -SPACE.sm },
  month: { flex: 1, gap: SPACE.xs },
  plot: {
    justifyContent: 'flex-end',
    height: TALLEST + 1,
    paddingHorizontal: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: palette.line,
  },
  bar: {
    borderTopStartRadius: SPACE.xs,
    borderTopEndRadius: SPACE.xs,
    backgroundColor: palette.line,
  },
  selected: { backgroundColor: palette.accent },
}));
