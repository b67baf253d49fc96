import type { City } from '@tajhiz/contract';
import { HOUR_MS, inLanguage } from '@tajhiz/rules';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useLanguage } from '@/stores/preferences';
import { api } from './client';
import { keys } from './keys';

export function useCities(): UseQueryResult<City[]> {
  return useQuery({
    queryKey: keys.cities(),
    queryFn: async ({ signal }) => (await api.listCities({ signal })).items,
    staleTime: HOUR_MS,
  });
}

/** Gives a city's name in the user's language. Until the list arrives, the id stands in for it. */
export function useCityName(): (id: string) => string {
  const { data: cities } = useCities();
  const language = useLanguage();
  return (id) => {
    const city = cities?.find((candidate) => candidate.id === id);
    if (city) return inLanguage(language, city.name, city.nameAr);
    return id.charAt(0).toUpperCase() + id.slice(1);
  };
}
