import { TypedFastBitSet } from 'typedfastbitset';
import type { SearchDocument } from '../text/document';
import { mark } from '../text/match';
import { Column, Numbering } from './column';
import { TextIndex } from './textIndex';

/** What it needs of the premises, in the order of NEED_KEYS. */
type Needs = (number | null)[];

/** What `product_entries.indexed` holds. */
export interface IndexedTraits {
  categoryId: string;
  listedAt: number;
  /** Among equal matches, the lower comes first. */
  standing: number;
  needs: Needs;
  document: SearchDocument;
}

export type OfferTerms = [centimes: number, vendorId: string, stocked: boolean];

/**
 * Every product, with all that lists filter and sort by, in columns by `doc`. Its key is
 * `product_entries.number`, which settles ties the same way on every server.
 */
export class ProductIndex extends TextIndex<number> {
  readonly categories = new Numbering<string>();
  readonly vendors = new Numbering<string>();
  readonly needLists = new Numbering<Needs>();

  readonly category = new Column(Int32Array);
  readonly listedAt = new Column();
  readonly standing = new Column(Int32Array);
  readonly needs = new Column(Int32Array);
  readonly lowestPrice = new Column();
  readonly onSale = new TypedFastBitSet();
  readonly inStock = new TypedFastBitSet();

  /** A product's offers on sale are `offerCount` rows from `firstOffer`, lowest price first. */
  readonly firstOffer = new Column(Int32Array);
  readonly offerCount = new Column(Int32Array);
  readonly offers = {
    price: new Column(),
    vendor: new Column(Int32Array),
    stocked: new TypedFastBitSet(),
  };
  private readonly offerRoom = new Column(Int32Array);
  private offerRows = 0;

  /** It is not on sale until `setOffers` says so. */
  putProduct(entry: number, traits: IndexedTraits): void {
    this.setOffers(entry, []);
    const doc = this.put(entry, traits.document);
    this.category.set(doc, this.categories.numberOf(traits.categoryId));
    this.listedAt.set(doc, traits.listedAt);
    this.standing.set(doc, traits.standing);
    this.needs.set(doc, this.needLists.numberOf(traits.needs));
  }

  setOffers(entry: number, terms: OfferTerms[]): void {
    const doc = this.docOf(entry);
    if (doc === undefined) return;
    this.markNewVendors(doc, terms);
    if (terms.length > this.offerRoom.get(doc)) {
      this.firstOffer.set(doc, this.offerRows);
      this.offerRoom.set(doc, terms.length);
      this.offerRows += terms.length;
    }
    const sorted = terms.toSorted(([a], [b]) => a - b);
    sorted.forEach(([price, vendorId, stocked], at) => {
      const row = this.firstOffer.get(doc) + at;
      this.offers.price.set(row, price);
      this.offers.vendor.set(row, this.vendors.numberOf(vendorId));
      setBit(this.offers.stocked, row, stocked);
    });
    this.offerCount.set(doc, terms.length);
    this.lowestPrice.set(doc, sorted[0]?.[0] ?? 0);
    setBit(this.onSale, doc, terms.length > 0);
    setBit(
      this.inStock,
      doc,
      terms.some(([, , stocked]) => stocked),
    );
  }

  /** A vendor whose offer comes back is marked again, which costs four bytes until the next load. */
  private markNewVendors(doc: number, terms: OfferTerms[]): void {
    const first = this.firstOffer.get(doc);
    const marked = new Set<string | undefined>();
    for (let row = first; row < first + this.offerCount.get(doc); row++) {
      marked.add(this.vendors.values[this.offers.vendor.get(row)]);
    }
    for (const [, id] of terms) if (!marked.has(id)) this.addMark(doc, mark.vendor(id));
  }
}

function setBit(bits: TypedFastBitSet, at: number, isSet: boolean): void {
  if (isSet) bits.add(at);
  else bits.remove(at);
}
