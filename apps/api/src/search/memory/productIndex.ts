import { TypedFastBitSet } from 'typedfastbitset';
import type { SearchDocument } from '../text/document';
import { TextIndex } from './textIndex';

/** What `product_entries.indexed` holds. */
export interface IndexedTraits {
  categoryId: string;
  listedAt: number;
  /** Among equal matches, the lower comes first. */
  standing: number;
  /** What it needs of the premises, in the order of NEED_KEYS. */
  needs: (number | null)[];
  document: SearchDocument;
}

export type OfferTerms = [centimes: number, vendorId: string, stocked: boolean];

interface HeldOffer {
  price: number;
  vendorId: string;
  stocked: boolean;
}

export interface HeldProduct extends Omit<IndexedTraits, 'document'> {
  /** `product_entries.number`. It settles ties, the same way on every server. */
  entry: number;
  /** Those on sale, lowest price first. */
  offers: HeldOffer[];
  lowestPrice: number;
  inStock: boolean;
}

/** Every product, with all that lists filter and sort by. */
export class ProductIndex extends TextIndex<number, HeldProduct> {
  readonly onSale = new TypedFastBitSet();
  private readonly shared = new Map<string, unknown>();

  /** Many products have the same category, vendors and needs, and one copy of each will do. */
  private share<Value extends string | unknown[]>(value: Value): Value {
    const key = String(value);
    if (!this.shared.has(key)) this.shared.set(key, value);
    return this.shared.get(key) as Value;
  }

  /** It is not on sale until `setOffers` says so. */
  putProduct(entry: number, traits: IndexedTraits): void {
    this.setOffers(entry, []);
    const product = {
      entry,
      categoryId: this.share(traits.categoryId),
      listedAt: traits.listedAt,
      standing: traits.standing,
      needs: this.share(traits.needs),
      offers: [],
      lowestPrice: 0,
      inStock: false,
    };
    this.put(entry, product, traits.document);
  }

  setOffers(entry: number, terms: OfferTerms[]): void {
    const doc = this.docOf(entry);
    if (doc === undefined) return;
    const product = this.itemOf(doc);
    product.offers = terms
      .map(([price, vendorId, stocked]) => ({ price, vendorId: this.share(vendorId), stocked }))
      .sort((a, b) => a.price - b.price);
    product.lowestPrice = product.offers[0]?.price ?? 0;
    product.inStock = product.offers.some(({ stocked }) => stocked);
    if (terms.length > 0) this.onSale.add(doc);
    else this.onSale.remove(doc);
  }
}
