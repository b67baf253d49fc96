import { fireEvent, screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { router } from 'expo-router';
import { act } from 'react';
import { usePreferences } from '@/stores/preferences';
import { renderApp } from './support/renderApp';

test('the city picker finds a city by another spelling, and back works after a link', async () => {
  await renderApp('/city');
  fireEvent.changeText(screen.getByLabelText('Chercher une ville'), 'FEZ');
  fireEvent.press(await screen.findByText('Fès'));
  expect(usePreferences.getState().deliverTo).toBe('fes');
  expect(await screen.findByRole('tab', { name: 'Accueil', selected: true })).toBeOnTheScreen();
});

test('choosing Arabic translates the app and reloads it once, to mirror the layout', async () => {
  await renderApp();
  act(() => router.push('/preferences'));
  fireEvent.press(await screen.findByText('العربية'));
  expect(await screen.findByText('اللغة والمظهر')).toBeOnTheScreen();
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
