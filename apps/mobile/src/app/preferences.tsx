import { LANGUAGES } from '@tajhiz/rules';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup, OptionRow, Screen, SectionHeading } from '@/components/ui';
import { setPreferences, usePreferences } from '@/stores/preferences';

const APPEARANCES = [
  { appearance: 'system', icon: Smartphone },
  { appearance: 'light', icon: Sun },
  { appearance: 'dark', icon: Moon },
] as const;

export default function PreferencesRoute(): ReactNode {
  const { t } = useTranslation();
  const chosen = usePreferences();
  return (
    <Screen title={t('common.preferences.title')} backTo="/account">
      <SectionHeading title={t('common.preferences.language')} />
      <MenuGroup role="radiogroup" aria-label={t('common.preferences.language')}>
        {LANGUAGES.map((language) => (
          <OptionRow
            key={language}
            label={t(`common.languages.${language}`)}
            selected={language === chosen.language}
            onPress={() => setPreferences({ language })}
          />
        ))}
      </MenuGroup>
      <SectionHeading title={t('common.preferences.appearance')} />
      <MenuGroup role="radiogroup" aria-label={t('common.preferences.appearance')}>
        {APPEARANCES.map(({ appearance, icon }) => (
          <OptionRow
            key={appearance}
            icon={icon}
            label={t(`common.preferences.${appearance}`)}
            selected={appearance === chosen.appearance}
            onPress={() => setPreferences({ appearance })}
          />
        ))}
      </MenuGroup>
    </Screen>
  );
}
