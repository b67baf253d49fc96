import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCityName } from '@/api/cities';
import { Chip } from '@/components/ui';
import { useDeliverTo } from '@/stores/preferences';
import { chooseDeliverTo } from './chooseCity';

const GIVES_WAY = { flexShrink: 1, maxWidth: 220 };

export function DeliverToChip(): ReactNode {
  const { t } = useTranslation();
  const city = useDeliverTo();
  const cityName = useCityName();
  const label = city
    ? t('common.cities.deliverTo', { city: cityName(city) })
    : t('common.cities.choose');
  return <Chip icon={MapPin} label={label} onPress={chooseDeliverTo} style={GIVES_WAY} />;
}
