import { createSavedStore } from './savedStore';

export const MOST_COMPARED = 4;

/** The ids of the products set side by side, in the order they were picked. */
export const useComparison = createSavedStore<{ ids: string[] }>({
  name: 'comparison',
  version: 1,
  initial: { ids: [] },
});

/** False when there is no room for it. */
export function addToComparison(id: string): boolean {
  const others = useComparison.getState().ids.filter((other) => other !== id);
  if (others.length >= MOST_COMPARED) return false;
  useComparison.setState({ ids: [...others, id] });
  return true;
}

export function removeFromComparison(id: string): void {
  useComparison.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
}

export function forgetComparison(): void {
  useComparison.setState({ ids: [] });
}
