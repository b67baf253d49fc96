/** The ways into a comparison: a toggle on each product, and a bar under the lists. */
import type { ProductSummary } from '@tajhiz/contract';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Columns2 from 'lucide-react-native/icons/columns-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNameOf } from '@/components/catalog/categories';
import { Button, Icon, IconButton, Row, showToast, Text, Touchable } from '@/components/ui';
import {
  addToComparison,
  forgetComparison,
  MOST_COMPARED,
  removeFromComparison,
  useComparison,
} from '@/stores/comparison';
import { SPACE, themedStyles } from '@/theme';

const openComparison = (): void => router.push('/compare');

/** `onPicture` is the small form that sits on a card. */
export function CompareToggle({
  product,
  onPicture,
}: {
  product: ProductSummary;
  onPicture?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = useNameOf()(product);
  const picked = useComparison(({ ids }) => ids.includes(product.id));

  function toggle(): void {
    if (picked) return removeFromComparison(product.id);
    const action = { label: t('specs.compare.open'), onPress: openComparison };
    if (!addToComparison(product.id))
      showToast({ message: t('specs.compare.full', { most: MOST_COMPARED }), action });
    else if (useComparison.getState().ids.length === 1)
      showToast({ message: t('specs.compare.pickAnother') });
    else showToast({ message: t('specs.compare.added'), action });
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={picked}
      aria-label={t('specs.compare.toggle', { name })}
      onPress={toggle}
      style={styles.target}
    >
      <View style={[styles.mark, onPicture && styles.small, picked && styles.picked]}>
        <Icon
          icon={picked && onPicture ? Check : Columns2}
          size={onPicture ? 15 : 22}
          ink={picked ? 'onAccent' : onPicture ? 'soft' : 'main'}
        />
      </View>
    </Touchable>
  );
}

/** For a list's footer. Null while nothing is picked, so that the list keeps its whole height. */
export function useComparisonBar(): ReactNode {
  const { t } = useTranslation();
  const picked = useComparison(({ ids }) => ids.length);
  if (picked === 0) return null;
  return (
    <Row>
      <IconButton icon={X} size={20} label={t('specs.compare.clear')} onPress={forgetComparison} />
      <Text fill voice="label" aria-live="polite">
        {t('specs.compare.picked', { picked, most: MOST_COMPARED })}
      </Text>
      <Button compact icon={Columns2} label={t('specs.compare.open')} onPress={openComparison} />
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { alignItems: 'center', justifyContent: 'center' },
  mark: { padding: SPACE.xs, borderRadius: SPACE.sm },
  small: { borderWidth: 1, borderColor: palette.line, backgroundColor: palette.card },
  picked: { borderColor: palette.accent, backgroundColor: palette.accent },
}));
