import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { act } from 'react';
import { api } from '@/api/client';
import { signOut } from '@/api/signOut';
import { deviceStorage } from '@/lib/deviceStorage';
import { tokenVault } from '@/lib/tokenVault';
import { renderApp } from './support/renderApp';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('a heart leads through sign-up to Favorites, and sign-out empties the keychain and the disk', async () => {
  const [product] = (await api.listProducts()).items;
  const email = `native-${Date.now()}@example.test`;
  await renderApp(`/products/${product.id}`);
  await press(`Ajouter ${product.name} aux favoris`);

  fireEvent.press(await screen.findByRole('tab', { name: 'Nouveau compte' }));
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  expect(screen.getByLabelText('Mot de passe')).toHaveProp('autoComplete', 'new-password');
  fireEvent.changeText(screen.getByLabelText('Mot de passe'), 'un mot de passe');
  await press('Créer mon compte');
  await press('Plus tard');

  await press('Retour');
  fireEvent.press(await screen.findByRole('tab', { name: 'Compte' }));
  await press(/^Favoris/);
  await screen.findByRole('button', { name: `Retirer ${product.name} des favoris` });
  await waitFor(() => expect(deviceStorage.getItem('queries')).toContain(email));

  await act(signOut);
  expect(await screen.findByText('Connexion requise')).toBeOnTheScreen();
  expect(tokenVault.read()).toBeNull();
  await waitFor(() => expect(deviceStorage.getItem('queries')).toContain(product.id));
  expect(deviceStorage.getItem('queries')).not.toContain(email);
});
