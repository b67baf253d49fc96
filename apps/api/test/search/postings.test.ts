import fc from 'fast-check';
import { expect, it } from 'vitest';
import { PostingLists } from '../../src/search/memory/postings';

const text = (minLength) =>
  fc.string({
    unit: fc.constantFrom('a', 'b', '1', '=', 'ف', '𝒜', '\uffff'),
    minLength,
    maxLength: 3,
  });

it('finds a lexeme, and all that begin alike, as a plain scan does', () => {
  fc.assert(
    fc.property(fc.array(text(1), { size: 'large' }), text(0), (lexemes, wanted) => {
      const postings = new PostingLists();
      lexemes.forEach((lexeme, at) => postings.add(lexeme, at));
      const where = (holds) => lexemes.flatMap((lexeme, at) => (holds(lexeme) ? at : []));
      const begins = (lexeme) => lexeme.startsWith(wanted);

      expect([...postings.of(wanted)]).toEqual(where((lexeme) => lexeme === wanted));
      expect(postings.lexemesFrom(wanted)).toEqual([...new Set(lexemes)].filter(begins).sort());
      const found = postings.from(wanted).flatMap((list) => [...list]);
      expect(found.sort((a, b) => a - b)).toEqual(where(begins));
    }),
    { seed: 7 },
  );
});
