import { router } from 'expo-router';
import { create } from 'zustand';

interface CityRequest {
  selected: string | null;
  onChoose: (id: string) => void;
}

/** Who the picker answers. With no request, it sets the city that the user is delivered to. */
export const useCityRequest = create<{ request: CityRequest | null }>(() => ({ request: null }));

export function chooseCity(request: CityRequest | null): void {
  useCityRequest.setState({ request });
  router.push('/city');
}

export function chooseDeliverTo(): void {
  chooseCity(null);
}
