import { inLanguage } from '@tajhiz/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCities } from '@/api/cities';
import { useCityRequest } from '@/components/cities/chooseCity';
import { PickerScreen } from '@/components/ui';
import { goBack } from '@/lib/navigation';
import { setPreferences, useDeliverTo, useLanguage } from '@/stores/preferences';

export default function CityRoute(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const deliverTo = useDeliverTo();
  const request = useCityRequest((state) => state.request);
  return (
    <PickerScreen
      title={t(request ? 'common.cities.title' : 'common.cities.deliverToTitle')}
      searchLabel={t('common.cities.search')}
      query={useCities()}
      labelOf={(city) => inLanguage(language, city.name, city.nameAr)}
      namesOf={(city) => [city.name, city.nameAr, ...city.spellings]}
      selected={request ? request.selected : deliverTo}
      onChoose={(id) => {
        if (request) request.onChoose(id);
        else setPreferences({ deliverTo: id });
        goBack();
      }}
    />
  );
}
