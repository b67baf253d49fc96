export interface Stop {
  /** `:name` stands for one of the cast's ids. */
  open: string;
  /** One of the cast. A guest without it. */
  as?: 'buyer' | 'vendor' | 'hotel' | 'newcomer' | 'leaver';
  city?: string;
  /** The phone has been in use: it has a history, and this many products to compare. */
  compared?: number;
  /** Fields to fill, by the key of their label. */
  type?: Record<string, string>;
  /** Buttons to press in turn, by the key or a pattern of their name. */
  press?: (string | RegExp)[];
  /** The path that the presses lead to. */
  reach?: string;
  /** The key of words that prove the state. A stop that shows a failure must name one. */
  shows?: string;
  network?: 'offline' | 'failing';
}

const SEARCH = '/search?q=four mixte';
const LISTINGS = '/search?q=location&tab=listings';

/** Every screen, sheet and dialog of the app, by area. */
// prettier-ignore
export const STOPS: Record<string, Record<string, Stop>> = {
  finding: {
    'home': { open: '/', city: 'mohammedia' },
    'home with a history': { open: '/', as: 'buyer', compared: 0 },
    'home that fails': { open: '/', network: 'failing', shows: 'common.network.loadFailed' },
    'city': { open: '/city' },
    'catalog': { open: '/catalog' },
    'aisle not saved': { open: '/catalog', network: 'offline', press: ['catalog.seeAllIn'], reach: '/products', shows: 'common.network.notSaved' },
    'aisle': { open: '/products?category=:aisle' },
    'aisle unfolded': { open: '/products?category=:aisle', press: ['common.showAll'] },
    'list': { open: '/products?category=:ovens', as: 'buyer', compared: 2 },
    'list filtered out': { open: '/products?category=:ovens&maxPrice=1.00', shows: 'catalog.list.filteredOut' },
    'search': { open: '/search', compared: 0 },
    'search results': { open: '/search?q=four mixt 220v' },
    'search with no result': { open: '/search?q=zzzzqq', shows: 'catalog.search.nothingMessage' },
    'search offline': { open: SEARCH, network: 'offline', shows: 'catalog.search.offline' },
    'sort': { open: SEARCH, press: ['catalog.sort.current'], shows: 'catalog.sort.price_desc' },
    'condition': { open: SEARCH, press: ['catalog.filters.new'], shows: 'catalog.filters.newTitle' },
    'price filter': { open: SEARCH, press: ['catalog.filters.price'], reach: '/filters/price' },
    'vendor filter': { open: SEARCH, press: ['catalog.filters.vendor'], reach: '/filters/vendor' },
    'category filter': { open: SEARCH, press: ['catalog.filters.category'], reach: '/filters/category' },
    'specification filters': { open: SEARCH, press: ['specs.filters.title'], reach: '/filters/specs' },
    'lost': { open: '/nowhere', shows: 'common.lost.title' },
  },
  choosing: {
    'product': { open: '/products/:oven', as: 'buyer' },
    'product with a long table': { open: '/products/:bigOven' },
    'product sold by the lot': { open: '/products/:glasses' },
    'product that is gone': { open: '/products/:unknown', shows: 'common.errors.not_found' },
    'specification': { open: '/products/:oven', press: [/:.*GN.2\/3/], shows: 'specs.table.copy' },
    'data sheet': { open: '/products/:oven', press: ['specs.dataSheet.share'], shows: 'specs.dataSheet.fr' },
    'premises': { open: '/premises', as: 'buyer' },
    'nothing to compare': { open: '/compare', shows: 'specs.compare.tooFew' },
    'two compared': { open: '/compare', as: 'buyer', compared: 2 },
    'four compared': { open: '/compare', as: 'buyer', compared: 4 },
    'offers': { open: '/products/:oven/offers' },
    'offers for a city': { open: '/products/:oven/offers', city: 'mohammedia' },
    'offers with a cart': { open: '/products/:glasses/offers', as: 'buyer' },
  },
  ordering: {
    'empty cart': { open: '/cart', shows: 'ordering.cart.empty' },
    'cart': { open: '/cart', as: 'buyer' },
    'line removed': { open: '/cart', as: 'buyer', network: 'offline', press: ['common.removeNamed'], shows: 'ordering.cart.removed' },
    'cart to mend': { open: '/cart', as: 'hotel', press: ['ordering.cart.order'], shows: 'ordering.flags.price_changed' },
    'checkout': { open: '/checkout', as: 'buyer' },
    'checkout offline': { open: '/checkout', as: 'buyer', network: 'offline', shows: 'common.network.offline' },
    'confirmation': { open: '/checkout/:checkout', as: 'hotel', shows: 'orders.transfer.rib' },
    'checkout not placed': { open: '/checkout/:unknown', as: 'hotel', shows: 'ordering.outcome.notPlaced' },
    'orders of a guest': { open: '/orders', shows: 'account.gate.title' },
    'no orders': { open: '/orders', as: 'newcomer', shows: 'orders.empty.title' },
    'orders': { open: '/orders', as: 'buyer' },
    'shipped order': { open: '/orders/:shipped', as: 'buyer' },
    'rejected order': { open: '/orders/:rejected', as: 'buyer' },
    'cancelling': { open: '/orders/:placed', as: 'buyer', press: ['orders.cancel.action'], shows: 'orders.cancel.keep' },
    'no purchases': { open: '/purchases', as: 'newcomer', shows: 'orders.purchases.empty.title' },
    'purchases': { open: '/purchases', as: 'buyer' },
    'export': { open: '/purchases', as: 'buyer', press: ['orders.purchases.export'], shows: 'orders.purchases.exportTitle' },
    'ordering again': { open: '/orders/:restocked', as: 'buyer', press: ['orders.again.action'], shows: 'orders.again.changedTitle' },
  },
  services: {
    'services': { open: '/services' },
    'section': { open: '/services/rental' },
    'listings found': { open: LISTINGS },
    'section filter': { open: LISTINGS, press: ['hospitality.filters.section'], shows: 'hospitality.sections.franchising.name' },
    'provider filter': { open: LISTINGS, press: ['hospitality.provider'], reach: '/listings/provider' },
    'listing': { open: '/listings/:listing' },
    'request form': { open: '/requests/new?listingId=:listing', as: 'buyer', press: ['hospitality.form.submit'], shows: 'common.form.checkFields' },
    'question to a vendor': { open: '/requests/new?productId=:oven', as: 'buyer' },
    'no requests': { open: '/requests', as: 'newcomer', shows: 'hospitality.noRequests.title' },
    'requests': { open: '/requests', as: 'buyer' },
    'request': { open: '/requests/:request', as: 'buyer' },
  },
  account: {
    'account of a guest': { open: '/account' },
    'new account': { open: '/account', as: 'newcomer' },
    'account': { open: '/account', as: 'buyer' },
    'signing out': { open: '/account', as: 'hotel', press: ['account.signOut.action'], shows: 'account.signOut.title' },
    'sign-in refused': { open: '/sign-in', press: ['account.signIn.submit'], shows: 'common.form.checkFields' },
    'sign-up': { open: '/sign-in', press: ['account.signUp.tab'], shows: 'account.signUp.submit' },
    'code': { open: '/sign-in', type: { 'account.email': 'code.:language@example.test' }, press: ['account.code.ask'], shows: 'account.code.title' },
    'forgotten password': { open: '/sign-in', type: { 'account.email': 'reset.:language@example.test' }, press: ['account.reset.open'], shows: 'account.reset.submit' },
    'profile setup': { open: '/profile-setup', as: 'newcomer' },
    'leaving a form': { open: '/profile', as: 'buyer', type: { 'account.profile.fullName': 'Gérance' }, press: ['common.back'], shows: 'common.form.leaveTitle' },
    'profile': { open: '/profile', as: 'buyer' },
    'no addresses': { open: '/addresses', as: 'newcomer', shows: 'account.addresses.emptyTitle' },
    'addresses': { open: '/addresses', as: 'buyer' },
    'address': { open: '/addresses/:address', as: 'buyer' },
    'removing an address': { open: '/addresses/:address', as: 'buyer', press: ['account.address.remove'], shows: 'account.address.removeMessage' },
    'no favorites': { open: '/favorites', as: 'newcomer', shows: 'account.favorites.emptyTitle' },
    'favorites': { open: '/favorites', as: 'buyer' },
    'security': { open: '/security', as: 'buyer' },
    'signing a device out': { open: '/security', as: 'buyer', press: ['account.devices.signOutOthers'], shows: 'account.devices.confirmOthers' },
    'email': { open: '/security/email', as: 'buyer' },
    'password': { open: '/security/password', as: 'buyer' },
    'verification': { open: '/security/verify', as: 'newcomer' },
    'notifications': { open: '/notifications', as: 'vendor' },
    'preferences': { open: '/preferences' },
    'deletion': { open: '/account-deletion', as: 'buyer' },
    'pending deletion': { open: '/account', as: 'leaver', shows: 'erasure.pending.title' },
    'cart pending deletion': { open: '/cart', as: 'leaver' },
  },
  selling: {
    'inbox of a buyer': { open: '/vendor', as: 'buyer', shows: 'orders.vendor.unlinked.title' },
    'inbox': { open: '/vendor', as: 'vendor' },
    'received requests': { open: '/vendor?tab=requests', as: 'vendor' },
    'received request': { open: '/vendor/requests/:request', as: 'vendor' },
    'closing a request': { open: '/vendor/requests/:request', as: 'vendor', press: ['hospitality.thread.close'], shows: 'hospitality.thread.closeTitle' },
    'order to confirm': { open: '/vendor/orders/:placed', as: 'vendor' },
    'order to ship': { open: '/vendor/orders/:confirmed', as: 'vendor' },
    'delivering': { open: '/vendor/orders/:shipped', as: 'vendor', press: ['orders.vendor.deliver'], shows: 'orders.vendor.deliverQuestion' },
    'rejecting': { open: '/vendor/orders/:placed/reject', as: 'vendor' },
    'shipping': { open: '/vendor/orders/:confirmed/ship', as: 'vendor' },
    'tracking number': { open: '/vendor/orders/:shipped/tracking', as: 'vendor' },
  },
};
