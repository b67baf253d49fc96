import { useAnswer } from './client';

const MOST_NAMED = 4;

/** Spells where an offer or a vendor delivers. */
export function useCityNames(): (cities: string[] | 'everywhere', most?: number) => string {
  const { data } = useAnswer('listCities', {});
  return (cities, most = MOST_NAMED) => {
    if (cities === 'everywhere') return 'Tout le Maroc';
    const names = cities
      .slice(0, most)
      .map((id) => data?.items.find((city) => city.id === id)?.name ?? id);
    return (
      (names.join(', ') || 'Aucune ville') +
      (cities.length > most ? ` +${cities.length - most}` : '')
    );
  };
}
