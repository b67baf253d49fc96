import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { RADIUS, SPACE, themedStyles } from '@/theme';

const PULSE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** Stands in for cards that are on their way. */
export function Skeleton({
  rows = 4,
  height = 104,
}: {
  rows?: number;
  height?: number;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const still = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: SPACE.md }, !still && PULSE]}
    >
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={[styles.bone, { height }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  bone: { borderRadius: RADIUS.card, backgroundColor: palette.hairline },
}));
