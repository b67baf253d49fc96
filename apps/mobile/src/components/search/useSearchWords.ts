import { MAX_SEARCH_LENGTH } from '@tajhiz/contract';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

const LEAST_CHARACTERS = 2;
const PAUSE_MS = 250;

interface SearchWords {
  /** What the box shows. */
  typed: string;
  type: (text: string) => void;
  /** What is searched: the text once typing has paused, if it is long enough. */
  words: string | undefined;
  /** Searches without waiting for the pause. */
  searchNow: (text: string) => void;
}

export function wordsOf(text: unknown): string | undefined {
  const words = typeof text === 'string' ? text.trim().slice(0, MAX_SEARCH_LENGTH) : '';
  return words.length >= LEAST_CHARACTERS ? words : undefined;
}

/** Measures and specification filters belong to the words that they came with. */
const paramsFor = (q: string | undefined): object => ({ q, spec: undefined, without: undefined });

export function useSearchWords(): SearchWords {
  const navigation = useNavigation<{ setParams: (params: object) => void }>();
  const words = wordsOf(useLocalSearchParams().q);
  const [typed, type] = useState(words ?? '');
  const wanted = wordsOf(typed);

  useEffect(() => {
    if (wanted === words) return;
    const pause = setTimeout(() => navigation.setParams(paramsFor(wanted)), PAUSE_MS);
    return () => clearTimeout(pause);
  }, [navigation, wanted, words]);

  function searchNow(text: string): void {
    type(text);
    if (wordsOf(text) !== words) navigation.setParams(paramsFor(wordsOf(text)));
  }

  return { typed, type, words, searchNow };
}
