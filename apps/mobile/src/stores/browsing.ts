import { foldText } from '@tajhiz/rules';
import { useDeferredValue } from 'react';
import { createSavedStore } from './savedStore';

const KEPT = 6;

interface Browsing {
  /** Product ids, the latest first. */
  viewed: string[];
  searches: string[];
}

export const useBrowsing = createSavedStore<Browsing>({
  name: 'browsing',
  version: 1,
  initial: { viewed: [], searches: [] },
});

/** It changes while a product covers Home, so that product is drawn first. */
export function useViewedIds(): string[] {
  return useDeferredValue(useBrowsing((browsing) => browsing.viewed));
}

function withLatest(list: string[], latest: string): string[] {
  return [latest, ...list.filter((item) => foldText(item) !== foldText(latest))].slice(0, KEPT);
}

export function noteViewed(productId: string): void {
  useBrowsing.setState(({ viewed }) => ({ viewed: withLatest(viewed, productId) }));
}

export function noteSearch(words: string): void {
  useBrowsing.setState(({ searches }) => ({ searches: withLatest(searches, words) }));
}

export function forgetSearches(): void {
  useBrowsing.setState({ searches: [] });
}

export function forgetBrowsing(): void {
  useBrowsing.setState({ viewed: [], searches: [] });
}
