/** The index against a plain walk over the documents. */
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { pageOfProducts } from '../../src/search/productPage';
import { matching } from '../../src/search/memory/matcher';
import { ProductIndex } from '../../src/search/memory/productIndex';
import { TextIndex } from '../../src/search/memory/textIndex';
import { allOf, anyOf, lexeme, phraseOf, PLACE, prefix } from '../../src/search/text/match';

const term = fc.constantFrom('four', 'fourgon', 'fond', 'gaz', '6', '60', '600');
const place = fc.constantFrom(...Object.values(PLACE));
const terms = fc.array(term, { maxLength: 4 });
const document = fc.record({
  names: fc.array(fc.record({ terms, head: fc.integer({ min: -1, max: 1 }) }), { maxLength: 2 }),
  details: terms,
  marks: fc.constant([]),
});
const whole = fc.tuple(term, place).map((parts) => lexeme(...parts));
const { match } = fc.letrec((tie) => ({
  match: fc.oneof(
    { maxDepth: 3 },
    whole,
    fc
      .tuple(fc.constantFrom('f', 'fo', 'fou', 'four', '6', 'z'), place)
      .map((parts) => prefix(...parts)),
    fc.array(whole, { maxLength: 3 }).map(phraseOf),
    fc.array(tie('match'), { maxLength: 3 }).map(anyOf),
    fc.array(tie('match'), { maxLength: 3 }).map(allOf),
  ),
}));

function holds(match, { names, details }) {
  const runs = [
    ...names.map(({ terms, head }) =>
      terms.map((text, at) => ({ text, place: at === head ? PLACE.head : PLACE.name })),
    ),
    details.map((text) => ({ text, place: PLACE.detail })),
  ];
  const is = ({ kind, text, within }, word) =>
    word?.place <= within && (kind === 'prefix' ? word.text.startsWith(text) : word.text === text);
  if (match.kind === 'any') return match.parts.some((part) => holds(part, { names, details }));
  if (match.kind === 'all') return match.parts.every((part) => holds(part, { names, details }));
  const parts = match.parts ?? [match];
  return runs.some((run) =>
    run.some((_, from) => parts.every((part, at) => is(part, run[from + at]))),
  );
}

it('finds exactly the documents that match, as they were last written', () => {
  const writes = fc.array(fc.tuple(fc.nat(40), document), { maxLength: 80, size: 'max' });
  fc.assert(
    fc.property(writes, fc.array(match, { maxLength: 5 }), (written, matches) => {
      const index = new TextIndex();
      for (const [key, document] of written) index.put(key, document);
      for (const match of matches) {
        const docs = matching(index, (matcher) => matcher.narrow(index.live, [match]).array());
        const expected = [...new Map(written)].filter(([, document]) => holds(match, document));
        expect(docs.map((doc) => index.keyOf(doc)).sort()).toEqual(
          expected.map(([key]) => key).sort(),
        );
      }
    }),
    { seed: 7, numRuns: 400 },
  );
});

it('gives the page that sorting everything would, whatever order the products were loaded in', () => {
  const prices = fc.uniqueArray(fc.tuple(fc.nat(500), fc.integer({ min: 1, max: 6 })), {
    selector: ([entry]) => entry,
    maxLength: 120,
    size: 'max',
  });
  fc.assert(
    fc.property(prices, fc.nat(30), fc.integer({ min: 1, max: 5 }), (priced, offset, limit) => {
      const products = new ProductIndex();
      const document = { names: [], details: [], marks: [] };
      for (const [entry, price] of priced) {
        products.putProduct(entry, {
          categoryId: '',
          listedAt: 0,
          standing: 0,
          needs: [],
          document,
        });
        products.setOffers(entry, [[price, '', true]]);
      }
      const hits = pageOfProducts(products, {
        docs: products.onSale,
        prices: products.lowestPrice,
        order: { by: products.lowestPrice },
        offset,
        limit,
      });
      const sorted = priced.toSorted((a, b) => a[1] - b[1] || b[0] - a[0]);
      expect(hits.map(({ entry, price }) => [entry, price])).toEqual(
        sorted.slice(offset, offset + limit),
      );
    }),
    { seed: 7, numRuns: 300 },
  );
});
