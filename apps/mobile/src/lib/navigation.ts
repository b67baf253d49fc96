import { router, type Href } from 'expo-router';

/** Goes back, or to `fallback` when a link opened this screen with nothing under it. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** Shows a tab, closing the screens that are stacked over the tabs. */
export function goToTab(tab: '/' | '/catalog' | '/services' | '/cart' | '/account'): void {
  if (router.canDismiss()) router.dismissTo(tab);
  else router.navigate(tab);
}
