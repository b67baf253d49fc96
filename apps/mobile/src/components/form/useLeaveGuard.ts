import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';
import { askToConfirm } from '@/components/ui';

/** Asks before back, a swipe or a link throws away unsaved edits. */
export function useLeaveGuard(unsaved: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePreventRemove(unsaved, ({ data }) => {
    void askToConfirm({
      title: t('common.form.leaveTitle'),
      message: t('common.form.leaveMessage'),
      confirmLabel: t('common.form.leave'),
      cancelLabel: t('common.form.stay'),
      danger: true,
    }).then((leave) => leave && navigation.dispatch(data.action));
  });
}
