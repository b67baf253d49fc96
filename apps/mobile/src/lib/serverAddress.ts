import { assertReleaseAddress } from './releaseAddress';

/** Where the backend is. `localhost` on a phone is the phone, so there is no default. */
const setting = process.env.EXPO_PUBLIC_API_URL;
if (!setting) throw new Error('Set EXPO_PUBLIC_API_URL to the address of the server');
if (!__DEV__) assertReleaseAddress(setting);

export const SERVER_URL: string = setting.replace(/\/+$/, '');
