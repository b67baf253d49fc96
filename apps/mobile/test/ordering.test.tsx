import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { api } from '@/api/client';
import { signOut } from '@/api/signOut';
import * as rows from '@/components/cart/CartLineRow';
import * as cards from '@/components/cart/VendorCartCard';
import { putInCart, useCartStore } from '@/stores/cart';
import { setPreferences } from '@/stores/preferences';
import { closeSession, openSession } from '@/stores/session';
import { renderApp } from './support/renderApp';

const PASSWORD = 'a long enough password';
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const quantities = () => Object.values(useCartStore.getState().lines).map((line) => line.quantity);

async function signUp() {
  const email = `${Math.random().toString(36).slice(2)}@example.test`;
  const { token, user } = await api.signUp({ body: { email, password: PASSWORD } });
  return { email, enter: () => act(() => openSession(token, user.id)) };
}

async function ovenOffers() {
  const [oven] = (await api.listProducts({ query: { q: 'FM-623' } })).items;
  const { items } = await api.listOffers({ params: oven });
  return (await api.listCartOffers({ query: { id: items.map((offer) => offer.id) } })).items;
}

beforeEach(async () => {
  await signOut();
  setPreferences({ deliverTo: 'fes' });
});

test('a buyer compares offers, fills the cart from two vendors and orders', async () => {
  await (await signUp()).enter();
  const profile = {
    fullName: 'Responsable des achats',
    businessName: 'Café Nour',
    businessType: 'cafe',
  };
  await api.saveProfile({ body: { ...profile, city: 'fes', phone: '0612345678' } });
  await api.addAddress({ body: { label: 'Salle', line: '3, rue Tarik', city: 'fes' } });
  const [{ productId }] = await ovenOffers();

  await renderApp(`/products/${productId}`);
  await press('Comparer 4 offres');
  const [cheapest, fastest] = await screen.findAllByTestId('offer-quote');
  expect(cheapest).toHaveTextContent(/Anfa Cuisines Pro.*Moins cher livré/);
  expect(fastest).toHaveTextContent(/Saïss Équipement.*Plus rapide/);
  for (const quote of [cheapest, fastest]) fireEvent.press(within(quote).getByText('Ajouter'));

  await press('Voir le panier');
  expect(await screen.findByTestId('cart-total')).toHaveTextContent('58 300,00 MAD');
  await press('Commander');
  await press('Confirmer');
  expect(await screen.findByText('2 commandes passées')).toBeOnTheScreen();
  expect((await act(() => api.listOwnOrders())).items).toMatchObject([
    { status: 'placed' },
    { status: 'placed' },
  ]);
  await waitFor(() => expect(quantities()).toEqual([]));
});

test('changing a quantity renders that row, and neither the others nor their cards', async () => {
  await (await signUp()).enter();
  const offers = await ovenOffers();
  const rowRenders = jest.spyOn(rows, 'CartLineRow');
  const cardRenders = jest.spyOn(cards, 'VendorCartCard');
  const allSent = () => waitFor(() => expect(useCartStore.getState().unsent).toEqual({}));
  putInCart(offers.map((offer) => ({ offer, quantity: 1 })));
  await renderApp('/cart');
  await allSent();
  rowRenders.mockClear();
  cardRenders.mockClear();

  const [row] = screen.getAllByTestId('cart-line');
  fireEvent.press(within(row).getByLabelText('Un de plus'));
  await allSent();
  expect(rowRenders).toHaveBeenCalledTimes(1);
  expect(cardRenders).not.toHaveBeenCalled();
});

test('after a session lapses, the cart comes back for the same user and for no other', async () => {
  const [first, second] = [await signUp(), await signUp()];
  const [offer] = await ovenOffers();
  await first.enter();
  putInCart([{ offer, quantity: 2 }]);

  await closeSession({ lapsed: true });
  expect(quantities()).toEqual([]);
  await first.enter();
  expect(quantities()).toEqual([2]);

  await closeSession({ lapsed: true });
  await second.enter();
  expect(JSON.stringify(useCartStore.getState())).not.toContain(offer.id);
});
