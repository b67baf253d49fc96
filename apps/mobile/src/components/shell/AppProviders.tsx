import { PALETTES } from '@tajhiz/look';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { LocaleProvider, SplashScreen } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { cache, cacheOnDisk } from '@/api/cache';
import { ConfirmHost } from '@/components/ui/Confirm';
import { watchConnection } from '@/lib/connection';
import { i18n } from '@/lib/i18n';
import { KeyboardProvider } from '@/lib/keyboard';
import { usePreferences, useRightToLeft } from '@/stores/preferences';
import { SchemeContext } from '@/theme';
import { useTypefacesReady } from '@/theme/typefaces';

const FILL = { flex: 1 };

void SplashScreen.preventAutoHideAsync();
watchConnection();

export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const appearance = usePreferences((preferences) => preferences.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const direction = useRightToLeft() ? 'rtl' : 'ltr';
  const ready = useTypefacesReady();

  useEffect(() => {
    if (ready) void SplashScreen.hideAsync();
  }, [ready]);
  useEffect(() => void setBackgroundColorAsync(PALETTES[scheme].page), [scheme]);

  if (!ready) return null;
  return (
    <GestureHandlerRootView style={FILL}>
      <KeyboardProvider>
        <PersistQueryClientProvider client={cache} persistOptions={cacheOnDisk}>
          <I18nextProvider i18n={i18n}>
            <SchemeContext value={scheme}>
              <LocaleProvider direction={direction}>
                {/* In a browser, start and end follow this `dir` and nothing else. */}
                <View style={FILL} {...{ dir: direction }}>
                  <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
                  {children}
                  <ConfirmHost />
                </View>
              </LocaleProvider>
            </SchemeContext>
          </I18nextProvider>
        </PersistQueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
