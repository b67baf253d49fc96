import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { dismissAllNotificationsAsync, phone } from 'expo-notifications';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { api } from '@/api/client';
import { signOut } from '@/api/signOut';
import * as tiles from '@/components/hospitality/SectionTiles';
import { renderApp, signInAs } from './support/renderApp';

test('a tap that starts the app opens the order, with the tabs under it', async () => {
  await signInAs('buyer');
  const [order] = (await api.listOwnOrders()).items;
  phone.tap({ type: 'order.updated', orderId: order.id, side: 'buyer' });
  await renderApp();
  expect(await screen.findByRole('heading', { name: new RegExp(order.number) })).toBeOnTheScreen();
  expect(phone.prompts).toBe(0);
  act(() => router.back());
  expect(await screen.findByRole('tab', { name: 'Accueil', selected: true })).toBeOnTheScreen();
});

test('a vendor is asked once; a refusal shows the hint, and allowing it later registers the phone', async () => {
  const savePushToken = jest.spyOn(api, 'savePushToken');
  await signInAs('vendor');
  await renderApp('/vendor');
  await waitFor(() => expect(phone.prompts).toBe(1));
  act(() => router.dismissTo('/account'));
  await screen.findByText('Notifications désactivées');
  fireEvent.press(screen.getByText('Réglages'));
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(savePushToken).not.toHaveBeenCalled();

  act(() => focusManager.setFocused(false));
  phone.permission = { granted: true, canAskAgain: true };
  act(() => focusManager.setFocused(true));
  await waitFor(() => expect(savePushToken).toHaveBeenCalledTimes(1));
  await expect(savePushToken.mock.results[0].value).resolves.toEqual({});
  expect(screen.queryByText('Notifications désactivées')).toBeNull();

  act(() => router.push('/vendor'));
  await screen.findByRole('tab', { name: 'Commandes' });
  expect(phone.prompts).toBe(1);
  dismissAllNotificationsAsync.mockClear();
  await act(() => signOut());
  expect(dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('a phone that signs out offline stops its own pushes, until the next user signs in', async () => {
  phone.permission = { granted: true, canAskAgain: true };
  phone.registered = false;
  await signInAs('buyer');
  await renderApp('/account');
  await waitFor(() => expect(phone.registered).toBe(true));

  act(() => onlineManager.setOnline(false));
  await act(() => signOut());
  await waitFor(() => expect(phone.registered).toBe(false));

  act(() => onlineManager.setOnline(true));
  await act(() => signInAs('vendor'));
  await waitFor(() => expect(phone.registered).toBe(true));
});

test('a screen that throws offers a retry and a way home', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = jest.spyOn(tiles, 'SectionTiles').mockImplementation(() => {
    throw new Error('broken');
  });
  await renderApp('/services');
  expect(await screen.findByText('Cet écran a rencontré un problème')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Aller à l’accueil'));
  expect(await screen.findByRole('tab', { name: 'Accueil', selected: true })).toBeOnTheScreen();

  broken.mockRestore();
  act(() => router.navigate('/services'));
  fireEvent.press(await screen.findByText('Réessayer'));
  expect(await screen.findByText('Installation et SAV')).toBeOnTheScreen();
});
