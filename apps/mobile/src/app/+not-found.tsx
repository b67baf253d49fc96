import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankState, Screen } from '@/components/ui';
import { goToTab } from '@/lib/navigation';

export default function UnknownRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <BlankState
        icon={Signpost}
        title={t('common.lost.title')}
        message={t('common.lost.message')}
        action={{ label: t('common.lost.home'), onPress: () => goToTab('/') }}
      />
    </Screen>
  );
}
