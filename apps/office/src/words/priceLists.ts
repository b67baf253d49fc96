import type {
  ColumnRole,
  PreviewRow,
  PriceListLayout,
  RowChange,
  RowProblem,
} from '@tajhiz/contract/office';
import type { Tone } from '@tajhiz/look';

export const ROLE_NAMES: Record<ColumnRole, string> = {
  ignore: 'Ignorer',
  spec: 'Ligne de fiche technique',
  sku: 'Référence',
  name: 'Désignation',
  brand: 'Marque',
  model: 'Modèle',
  category: 'Catégorie',
  description: 'Description',
  price_ttc: 'Prix TTC',
  price_ht: 'Prix HT',
  price: 'Prix (HT ou TTC ?)',
  vat: 'TVA',
  stock: 'Stock',
  delay: 'Délai',
  warranty: 'Garantie',
  cities: 'Villes',
  active: 'Actif',
};

export const ENCODING_NAMES: Record<NonNullable<PriceListLayout['encoding']>, string> = {
  'utf-8': 'UTF-8',
  'windows-1252': 'Windows, français',
  'windows-1256': 'Windows, arabe',
  'utf-16': 'Unicode (UTF-16)',
  'utf-16le': 'Unicode (UTF-16 LE)',
  'utf-16be': 'Unicode (UTF-16 BE)',
  macintosh: 'Macintosh',
  cp850: 'MS-DOS',
};

export const OUTCOMES: Record<PreviewRow['outcome'], { name: string; tone: Tone }> = {
  new: { name: 'Nouvelle', tone: 'success' },
  changed: { name: 'Modifiée', tone: 'info' },
  unchanged: { name: 'Inchangée', tone: 'neutral' },
  refused: { name: 'Refusée', tone: 'danger' },
};

export const CHANGE_NAMES: Record<RowChange['field'], string> = {
  sku: 'Référence',
  priceMad: 'Prix',
  vatPercent: 'TVA',
  onHand: 'Stock',
  deliveryDays: 'Délai',
  warrantyMonths: 'Garantie',
  cities: 'Villes',
  active: 'Actif',
  specs: 'Lignes de fiche technique',
};

/** `%` stands for the value. */
const REASONS: Record<RowProblem['code'], string> = {
  extra_cells: 'La ligne a plus de cellules que l’en-tête : une valeur contient le séparateur.',
  cell_error: '% est une erreur de formule.',
  garbled: '% ressemble à de l’arabe mal lu : choisissez l’encodage « Windows, arabe ».',
  too_long: 'le texte est trop long.',
  damaged_code: '% est un code arrondi par le tableur. Mettez la colonne au format texte.',
  not_an_amount: '« % » n’est pas un montant en dirhams.',
  ambiguous_amount: '« % » est ambigu : milliers ou décimales ? Écrivez 1250 ou 1,25.',
  amount_too_large: '« % » est trop élevé.',
  zero_price: 'le prix est nul.',
  on_quote: '« % » est un prix sur devis. Une offre demande un montant.',
  tax_unknown: 'HT ou TTC ? Choisissez « Prix HT » ou « Prix TTC » pour cette colonne.',
  not_a_rate: '« % » n’est pas un taux de TVA.',
  not_a_count: '« % » n’est pas un nombre entier d’unités.',
  not_a_duration: '« % » n’est pas une durée.',
  not_yes_or_no: '« % » n’est ni oui ni non.',
  unknown_city: '« % » est une ville inconnue. Ajoutez ce nom dans Villes.',
  name_missing: 'Un nouveau produit demande une désignation.',
  price_missing: 'Une nouvelle offre demande un prix.',
  category_missing: 'Un nouveau produit demande une catégorie. Choisissez-en une par défaut.',
  unknown_category: 'La catégorie « % » n’existe pas. Créez-la, ou choisissez-en une par défaut.',
  ambiguous_category: 'Plusieurs catégories s’appellent « % ». Écrivez « Parente > Catégorie ».',
  repeats_row: 'Même référence ou même produit que la ligne %.',
  sku_of_other_product: 'Cette référence est celle d’un autre modèle : %.',
  sold_under_other_sku: 'Ce vendeur vend déjà ce modèle sous la référence %.',
};

export function wordRowProblem({ code, column, value }: RowProblem): string {
  return (column ? `${column} : ` : '') + REASONS[code].replace('%', () => value);
}

export function wordLayoutProblem({
  code,
  columns,
}: NonNullable<PriceListLayout['problem']>): string {
  return code === 'role_twice'
    ? `Ces colonnes ont le même rôle : ${columns.join(', ')}. N’en gardez qu’une.`
    : 'Indiquez la colonne qui contient la référence ou la désignation.';
}
