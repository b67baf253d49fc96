/** A release sends passwords and tokens over other people's Wi-Fi, so it takes only HTTPS. */
export function assertReleaseAddress(address: string): void {
  if (!/^https:\/\//i.test(address)) {
    throw new Error('A release build needs an https:// address in EXPO_PUBLIC_API_URL');
  }
}
