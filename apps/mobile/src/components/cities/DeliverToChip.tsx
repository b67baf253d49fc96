import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCityName } from '@/api/cities';
import { Chip } from '@/components/ui';
import { useDeliverTo } from '@/stores/preferences';
import { useWidthClass } from '@/theme';
import { chooseDeliverTo } from './chooseCity';

/** A header has room for the whole sentence with a name of up to this many letters. */
const ROOM = { narrow: 0, usual: 9, wide: 16 };
const GIVES_WAY = { flexShrink: 1, maxWidth: 220 };

export function DeliverToChip(): ReactNode {
  const { t } = useTranslation();
  const city = useDeliverTo();
  const cityName = useCityName();
  const room = ROOM[useWidthClass()];
  const name = city ? cityName(city) : t('common.cities.title');
  const sentence = city ? t('common.cities.deliverTo', { city: name }) : t('common.cities.choose');
  return (
    <Chip
      icon={MapPin}
      label={name.length > room ? name : sentence}
      aria-label={sentence}
      onPress={chooseDeliverTo}
      style={GIVES_WAY}
    />
  );
}
