import { fireEvent, screen } from '@testing-library/react-native';
import { useBrowsing } from '@/stores/browsing';
import { renderApp } from './support/renderApp';

test('a product opens on what its card showed, before the server answers', async () => {
  await renderApp();
  fireEvent.press(screen.getByRole('button', { name: /^Rechercher/ }));
  fireEvent.changeText(await screen.findByLabelText('Rechercher'), 'fm623');
  const [card] = await screen.findAllByRole('link', { name: /FM-623/ });

  fireEvent.press(card);
  expect(screen.getByRole('heading', { name: /^Four mixte 6/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Comparer 4 offres' })).toBeOnTheScreen();
  expect(screen.queryByText('Description')).toBeNull();

  expect(await screen.findByText('Description')).toBeOnTheScreen();
  expect(useBrowsing.getState()).toMatchObject({
    searches: ['fm623'],
    viewed: [expect.any(String)],
  });
});
