import type { ColumnRole, ImportChoices } from '@tajhiz/contract/office';
import { foldText } from '@tajhiz/rules';
import { Refusal } from '../../http/refusal';

/** Usual names, best first, as `titleKey` leaves them. */
const TITLES: Partial<Record<ColumnRole, string>> = {
  sku: `reference, ref, sku, reference fournisseur, ref fournisseur, code, code interne, n reference,
    item code, item no, item number, part number, supplier reference, المرجع`,
  name: 'designation, libelle, nom, name, intitule, titre, title, item name, item, المنتج, التسميه',
  brand: 'marque, brand, fabricant, manufacturer, make, العلامه',
  model: `modele, model, model no, model number, reference fabricant, ref fabricant,
    reference constructeur, mpn, الموديل`,
  category: 'sous categorie, subcategory, categorie, category, sous famille, famille, rayon, الفيه',
  description: 'description, descriptif',
  price_ttc: `prix ttc, pu ttc, pv ttc, tarif ttc, prix public ttc, ttc, price ttc, price incl vat,
    price inc vat, price including vat, price incl tax, price including tax, price with tax,
    price with vat, prix toutes taxes comprises, prix tva incluse, prix tva comprise`,
  price_ht: `prix ht, pu ht, pv ht, tarif ht, prix public ht, ht, price ht, prix htva, prix hors taxe,
    prix hors taxes, prix hors tva, price excl vat, price ex vat, price excluding vat,
    price excl tax, price excluding tax, price before tax, price without tax, price without vat`,
  price: 'prix, price, pu, pv, tarif, prix public, prix net, net price, list price, الثمن, السعر',
  vat: 'tva, taux tva, vat, vat rate, tax rate',
  stock: `stock, stock disponible, stock dispo, quantite stock, qte stock, in stock, on hand,
    stock quantity, quantite disponible, quantite, qte, quantity, qty, المخزون, الكميه`,
  delay:
    'delai, delai livraison, delais, delais livraison, lead time, delivery time, delivery, delay',
  warranty: 'garantie, duree garantie, warranty, الضمان',
  cities: `villes, villes livraison, villes livrees, villes desservies, ville, zone livraison,
    zones livraison, cities, delivery cities, city, المدن`,
  active: 'actif, active',
};

const NAMED = new Map(
  Object.entries(TITLES).flatMap(([role, titles]) =>
    titles.split(/,\s+/).map((title, rank) => [title, { role: role as ColumnRole, rank }] as const),
  ),
);

/** Small words and units. Other currencies are left in, so that a price in euros is not taken. */
const IDLE =
  /\b(de|du|d|l|la|en|par|in(?! stock)|mad|dhs?|dirhams?|unitaire|unite?|vente|selling|produits?|product|articles?|j|jours?|days?|ouvres|semaines?|weeks?|mois|months?|ans?|annees?|years?|20\d\d)\b/g;
const PRODUCT_ALONE = /^(produits?|product|articles?)$/;
const PRICES: ColumnRole[] = ['price_ttc', 'price_ht', 'price'];

function titleKey(title: string): string {
  const words = foldText(title.slice(0, 200).replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/(?<=\b[a-z])\./g, '')
    .replace(/[^\p{L}\p{N}€$£]+/gu, ' ')
    .trim();
  if (PRODUCT_ALONE.test(words)) return 'item';
  return words.replace(IDLE, '').replace(/ +/g, ' ').trim();
}

function meaningOf(title: string): { role: ColumnRole; rank: number } | undefined {
  // Splitting at capitals reads `PrixTTC`, and would break `pRIX`.
  return NAMED.get(titleKey(title)) ?? NAMED.get(titleKey(title.toLowerCase()));
}

/** How many different things these cells would name, were they a header. */
export function headerScore(titles: string[]): number {
  return new Set(titles.flatMap((title) => meaningOf(title)?.role ?? [])).size;
}

function indexOfColumn(titles: string[], column: string): number {
  const index = /^\d+$/.test(column)
    ? Number(column) - 1
    : titles.findIndex((title) => foldText(title) === foldText(column));
  if (titles[index] !== undefined) return index;
  const message = `The file has no column "${column}". It has: ${titles.join(', ')}`;
  throw new Refusal('columns_unclear', { message });
}

/**
 * The administrator's choices first, then the best known name for each role left. Other columns are
 * ignored, because one may hold a purchase price. Rival prices all keep their role, and get a question.
 */
export function rolesOf(titles: string[], choices: ImportChoices['column']): ColumnRole[] {
  const roles = new Map(choices.map(({ column, role }) => [indexOfColumn(titles, column), role]));
  const chosen = new Set(roles.values());
  if (PRICES.some((role) => chosen.has(role))) PRICES.forEach((role) => chosen.add(role));
  const candidates = titles
    .flatMap((title, index) => {
      const meaning = meaningOf(title);
      return meaning && !roles.has(index) && !chosen.has(meaning.role) ? { ...meaning, index } : [];
    })
    .sort((one, other) => one.rank - other.rank);
  const has = (role: ColumnRole): boolean => [...roles.values()].includes(role);
  const hasClearPrice = candidates.some(({ role }) => role === 'price_ttc' || role === 'price_ht');
  for (const { role, index } of candidates) {
    if (role === 'price' && hasClearPrice) continue;
    // English lists call the name "Description".
    const isName =
      role === 'description' && !has('name') && !candidates.some((other) => other.role === 'name');
    if (isName) roles.set(index, 'name');
    else if (PRICES.includes(role) || !has(role)) roles.set(index, role);
  }
  return titles.map((_, index) => roles.get(index) ?? 'ignore');
}
