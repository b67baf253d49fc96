import { CallFailure, type FailureCode } from '@tajhiz/contract';
import { MAX_CATEGORY_DEPTH, PICTURE_LIMITS, PRICE_LIST_LIMITS } from '@tajhiz/contract/office';
import { spellCount } from './figures';

const megabytes = (bytes: number): string => `${bytes / 1024 / 1024} Mo`;

export const PICTURE_RULE = `JPEG, PNG ou WebP, jusqu’à ${megabytes(PICTURE_LIMITS.bytes)} et ${PICTURE_LIMITS.pixels / 1e6} mégapixels.`;
export const PRICE_LIST_RULE = `XLSX ou CSV, jusqu’à ${megabytes(PRICE_LIST_LIMITS.bytes)} (${megabytes(PRICE_LIST_LIMITS.unzippedBytes)} décompressé), ${spellCount(PRICE_LIST_LIMITS.rows)} lignes et ${PRICE_LIST_LIMITS.columns} colonnes.`;

const FIELD_ERRORS: Record<string, string> = {
  required: 'Ce champ est obligatoire.',
  too_short: 'C’est trop court.',
  too_long: 'C’est trop long.',
  too_small: 'Ce nombre est trop petit.',
  too_large: 'C’est au-delà de la limite.',
  invalid_email: 'Saisissez une adresse e-mail complète.',
  invalid_code: 'Le code a 6 chiffres.',
  invalid_rib: 'Un RIB a 24 chiffres.',
  wrong_code: 'Ce code est faux ou a expiré.',
  not_an_amount: 'Saisissez un montant, par exemple 1 250,00.',
  ambiguous_amount: 'Ce montant est ambigu. Écrivez 1250 ou 1,25.',
  amount_too_large: 'Ce montant est trop élevé.',
  zero_price: 'Une offre a un prix supérieur à zéro.',
  price_on_quote: 'Une annonce sur devis n’a pas de prix. Videz ce champ ou changez l’unité.',
  name_taken: 'Ce nom est déjà pris.',
  latin_letters: 'Écrivez ce nom en lettres latines.',
  sku_taken: 'Ce vendeur utilise déjà cette référence.',
  offer_exists: 'Ce vendeur a déjà une offre pour ce produit, peut-être archivée.',
  unknown_choice: 'Ce choix n’existe plus. Faites-en un autre.',
  category_archived: 'Cette catégorie est archivée.',
  category_in_use: 'Déplacez ou archivez d’abord ses produits et ses sous-catégories.',
  own_ancestor: 'Une catégorie ne peut pas se ranger sous elle-même.',
  too_deep: `L’arbre a ${MAX_CATEGORY_DEPTH} niveaux au plus.`,
  no_such_account:
    'Aucun compte n’a cette adresse. La personne doit d’abord s’inscrire dans l’application.',
  address_unverified: 'Cette adresse n’est pas vérifiée. La personne doit la vérifier dans Compte.',
  account_leaving: 'La suppression de ce compte est en cours.',
  linked_elsewhere: 'Ce compte est lié à un autre vendeur. Déliez-le d’abord.',
};

const NO_ANSWER = 'Le serveur ne répond pas. Vérifiez la connexion, puis réessayez.';

const FAILURES: Partial<Record<FailureCode, string>> = {
  unreachable: NO_ANSWER,
  timed_out: NO_ANSWER,
  session_gone: 'La session a pris fin. Reconnectez-vous.',
  forbidden: 'Cet espace est réservé aux administrateurs.',
  deletion_pending: 'La suppression de ce compte est en cours.',
  not_found: 'Cette fiche n’existe pas.',
  invalid_fields: 'Une valeur n’est pas valide.',
  wrong_credentials: 'L’adresse ou le mot de passe est faux.',
  rate_limited: 'Trop de demandes. Réessayez dans une minute.',
  too_many_attempts: 'Trop d’essais. Réessayez plus tard.',
  body_too_large: 'Ce fichier ou ce texte est trop lourd.',
  file_empty: 'Ce fichier est vide.',
  file_unreadable: 'Ce fichier est abîmé, ou n’est ni un XLSX ni un CSV. Réenregistrez-le en XLSX.',
  file_too_large: `Ce fichier est trop grand : scindez-le. ${PRICE_LIST_RULE}`,
  columns_unclear: 'Les colonnes ne correspondent pas au fichier. Choisissez-le de nouveau.',
  rows_refused:
    'Le catalogue a changé et des lignes sont maintenant refusées. Rien n’a été importé.',
  picture_unreadable: `Cette image est illisible. ${PICTURE_RULE}`,
  picture_too_large: `Cette image est trop grande. ${PICTURE_RULE}`,
};

export function wordFieldError(code: string): string {
  return FIELD_ERRORS[code] ?? 'Cette valeur n’est pas valide.';
}

export function wordFailure(error: unknown): string {
  if (!(error instanceof CallFailure)) return NO_ANSWER;
  if (error.code === 'file_quote_open') {
    return `La ligne ${error.fields.row} ouvre un guillemet sans le refermer.`;
  }
  return FAILURES[error.code] ?? 'Le serveur a rencontré une erreur. Réessayez.';
}
