/** Every query key. A private key starts with its user, so that one account never reads another's. */
type User = string | null;

export const PRIVATE_ROOT = 'user';

const mine = (user: User, ...path: unknown[]): unknown[] => [PRIVATE_ROOT, user, ...path];

export const keys = {
  everythingOf: (user: User) => mine(user),

  // Catalog and search
  cities: () => ['cities'],
  categories: () => ['categories'],
  sellers: (category?: string) => ['sellers', category],
  productList: (query: object) => ['products', query],
  productCard: (id: string) => ['product-card', id],
  product: (id: string) => ['product', id],

  // Specifications
  facets: (query: object) => ['facets', query],

  // Account
  profile: (user: User) => mine(user, 'profile'),
  addresses: (user: User) => mine(user, 'addresses'),
  devices: (user: User) => mine(user, 'devices'),
  favorites: (user: User) => mine(user, 'favorites'),
  sessionEndings: (ids: string[]) => ['session-endings', ids],

  // Offers, cart and checkout
  cartSync: (user: User) => mine(user, 'cart'),
  checkoutOutcome: (user: User, key: string) => mine(user, 'checkout', key),

  // Orders
  orders: (user: User) => mine(user, 'orders'),
  orderLists: (user: User, party: string) => mine(user, 'orders', party, 'list'),
  order: (user: User, party: string, id: string) => mine(user, 'orders', party, 'one', id),
  ordersUnderWay: (user: User) => mine(user, 'orders', 'under-way'),
  purchases: (user: User) => mine(user, 'purchases'),

  // Hospitality and notifications
  listings: (query: object) => ['listings', query],
  listing: (id: string) => ['listing', id],
  providers: () => ['providers'],
  requests: (user: User) => mine(user, 'requests'),
  requestList: (user: User, side: string) => mine(user, 'requests', side, 'list'),
  request: (user: User, side: string, id: string) => mine(user, 'requests', side, 'one', id),
  unreadRequests: (user: User) => mine(user, 'requests', 'unread'),
  noticeSettings: (user: User) => mine(user, 'notice-settings'),
  pushPermission: () => ['push-permission'],

  // Deletion
  deletionPreview: (user: User) => mine(user, 'deletion-preview'),
};
