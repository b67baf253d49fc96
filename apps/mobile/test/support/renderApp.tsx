import { notifyManager } from '@tanstack/react-query';
import { act, configure, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { cache } from '@/api/cache';
import { api } from '@/api/client';
import { openSession } from '@/stores/session';

configure({ asyncUtilTimeout: 30_000 });

// The server answers when it will, so each answer is wrapped here rather than in the tests.
notifyManager.setNotifyFunction((notify) => act(notify));

afterEach(() => cache.clear());

/** Signs the app in as one of the demo's accounts. */
export async function signInAs(account: 'buyer' | 'vendor') {
  const body = { email: `${account}@demo.test`, password: process.env.DEMO_PASSWORD };
  const { token, user } = await api.signIn({ body });
  await act(() => openSession(token, user.id));
}

/** The whole app, as Android renders it. `renderRouter` would force fake timers on a real network. */
export async function renderApp(path = '/') {
  render(<ExpoRoot context={getMockContext('./src/app')} location={path} />);
  await screen.findAllByRole('heading');
}
