import type { SavedFavorite } from '@tajhiz/contract';
import { setFavorite } from '@/api/favorites';
import { showToast } from '@/components/ui';
import { failureMessage } from '@/lib/failures';
import { i18n } from '@/lib/i18n';

function change(favorite: SavedFavorite, saved: boolean): void {
  setFavorite(favorite, saved).catch((error: unknown) =>
    showToast({ message: failureMessage(i18n.t, error), failed: true }),
  );
}

export function keepFavorite(favorite: SavedFavorite): void {
  showToast({ message: i18n.t('account.favorites.added') });
  change(favorite, true);
}

export function dropFavorite(favorite: SavedFavorite): void {
  showToast({
    message: i18n.t('account.favorites.removed'),
    action: { label: i18n.t('common.undo'), onPress: () => change(favorite, true) },
  });
  change(favorite, false);
}
