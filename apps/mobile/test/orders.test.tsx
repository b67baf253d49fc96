import { fireEvent, screen } from '@testing-library/react-native';
import { useCartStore } from '@/stores/cart';
import { renderApp, signInAs } from './support/renderApp';

test('an order under way opens from Account, with its tracking number and no way to cancel', async () => {
  await signInAs('buyer');
  await renderApp('/account');
  fireEvent.press(await screen.findByText('Expédiée'));
  expect(await screen.findByText('SE-270104')).toBeOnTheScreen();
  expect(screen.getByText('Commander à nouveau')).toBeOnTheScreen();
  expect(screen.queryByText('Annuler la commande')).toBeNull();
});

test('My purchases draws six months and reorders in one tap', async () => {
  await signInAs('buyer');
  await renderApp('/purchases');
  expect(await screen.findAllByRole('radio')).toHaveLength(6);
  fireEvent.press(await screen.findByLabelText(/^Racheter.*Liquide de rinçage/));
  await screen.findByText('Voir le panier');
  expect(Object.values(useCartStore.getState().lines)).toContainEqual(
    expect.objectContaining({ quantity: 3, priceAtAdd: '165.00' }),
  );
});
