import { Stack, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { usePalette } from '@/theme';

const IN_BROWSER = Platform.OS === 'web';
const SHOWN = { flex: 1 };
const HIDDEN = { flex: 1, contentVisibility: 'hidden' } as ViewStyle;

/**
 * In a browser the stack takes a covered screen out of the layout, so its list measures every row
 * at zero and loses its place. Under a transparent screen it stays laid out, and is hidden here
 * in the one way that keeps its layout ready for the way back.
 */
function HiddenWhenCovered({ children }: { children: ReactNode }): ReactNode {
  return <View style={useIsFocused() ? SHOWN : HIDDEN}>{children}</View>;
}

/** Every screen but the five tabs is pushed on this one stack, and draws its own header. */
export function ScreenStack(): ReactNode {
  const { page } = usePalette();
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack
      screenLayout={
        IN_BROWSER ? ({ children }) => <HiddenWhenCovered>{children}</HiddenWhenCovered> : undefined
      }
      screenOptions={{
        headerShown: false,
        animation,
        presentation: IN_BROWSER ? 'transparentModal' : 'card',
        contentStyle: { backgroundColor: page },
      }}
    />
  );
}
