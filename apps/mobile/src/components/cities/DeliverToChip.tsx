import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCityName } from '@/api/cities';
import { Chip } from '@/components/ui';
import { useDeliverTo } from '@/stores/preferences';
import { useWidthClass } from '@/theme';
import { chooseDeliverTo } from './chooseCity';

/** Past this many letters a phone's header has room for the name alone. */
const LONG_NAME = 10;
const GIVES_WAY = { flexShrink: 1, maxWidth: 220 };

export function DeliverToChip(): ReactNode {
  const { t } = useTranslation();
  const city = useDeliverTo();
  const cityName = useCityName();
  const narrow = useWidthClass() === 'narrow';
  const name = city ? cityName(city) : t('common.cities.title');
  const sentence = city ? t('common.cities.deliverTo', { city: name }) : t('common.cities.choose');
  return (
    <Chip
      icon={MapPin}
      label={narrow || name.length > LONG_NAME ? name : sentence}
      aria-label={sentence}
      onPress={chooseDeliverTo}
      style={GIVES_WAY}
    />
  );
}
