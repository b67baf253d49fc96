import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { usePalette } from '@/theme';

/** Every screen but the five tabs is pushed on this one stack, and draws its own header. */
export function ScreenStack(): ReactNode {
  const { page } = usePalette();
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack
      screenOptions={{ headerShown: false, animation, contentStyle: { backgroundColor: page } }}
    />
  );
}
