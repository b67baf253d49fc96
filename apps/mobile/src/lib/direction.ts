import type { Language } from '@tajhiz/rules';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { deviceStorage } from './deviceStorage';

const LAST_RELOAD_KEY = 'direction-reload';

/** A phone fixes its layout direction at start, so changing it takes a reload. */
export function applyDirection(language: Language): void {
  const rightToLeft = language === 'ar';
  I18nManager.allowRTL(rightToLeft);
  I18nManager.forceRTL(rightToLeft);
  if (I18nManager.isRTL === rightToLeft) return deviceStorage.removeItem(LAST_RELOAD_KEY);
  // Where a reload does not change the direction, a second one would loop for ever.
  if (deviceStorage.getItem(LAST_RELOAD_KEY) === language) return;
  deviceStorage.setItem(LAST_RELOAD_KEY, language);
  void reloadAppAsync();
}
