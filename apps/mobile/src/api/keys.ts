/** Every query key. A private key starts with its user, so that one account never reads another's. */
type User = string | null;

export const PRIVATE_ROOT = 'user';

const mine = (user: User, ...path: unknown[]): unknown[] => [PRIVATE_ROOT, user, ...path];

export const keys = {
  everythingOf: (user: User) => mine(user),

  // Catalog and search
  cities: () => ['cities'],

  // Specifications

  // Account

  // Offers, cart and checkout
  cartSync: (user: User) => mine(user, 'cart'),
  checkoutOutcome: (user: User, key: string) => mine(user, 'checkout', key),

  // Orders

  // Hospitality and notifications

  // Deletion
};
