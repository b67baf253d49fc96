import { SECOND_MS } from '@tajhiz/rules';
import type { Expo } from 'expo-server-sdk';
import { perServer } from '../services';

// The SDK tries three times when rate limited, and all of it must fit in a job's time limit.
const TIMEOUT_MS = 20 * SECOND_MS;

/** Loaded with the first push. The SDK has no option for a timeout or an address, but its agent has. */
export const expoClient = perServer(async ({ settings }): Promise<Expo> => {
  const [sdk, { Agent }] = await Promise.all([import('expo-server-sdk'), import('undici')]);
  const { origin } = new URL(settings.EXPO_PUSH_URL);
  const httpAgent = new Agent({ headersTimeout: TIMEOUT_MS, bodyTimeout: TIMEOUT_MS }).compose(
    (dispatch) => (request, handler) => dispatch({ ...request, origin }, handler),
  );
  return new sdk.Expo({ httpAgent, accessToken: settings.EXPO_ACCESS_TOKEN });
});
