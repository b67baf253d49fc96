import { formatMad, inLanguage, MAX_QUANTITY, priceLine } from '@tajhiz/rules';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Column,
  IconButton,
  Picture,
  Price,
  QuantityStepper,
  Row,
  Text,
  Touchable,
} from '@/components/ui';
import { changeCartLine, useCartStore } from '@/stores/cart';
import { useDeliverTo, useLanguage } from '@/stores/preferences';
import { SPACE } from '@/theme';
import { removeCartLine } from './lineFixes';
import { LineNotices } from './LineNotices';

export function CartLineRow({ offerId }: { offerId: string }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const city = useDeliverTo();
  const stored = useCartStore((cart) => cart.lines[offerId]);
  if (!stored) return null;
  const line = priceLine(stored, city);
  const { offer } = line;
  const name = inLanguage(language, offer.productName, offer.productNameAr);

  return (
    <Column gap="sm" testID="cart-line" style={styles.line}>
      <Touchable
        role="link"
        onPress={() => router.push(`/products/${offer.productId}`)}
        style={styles.product}
      >
        <Picture imageKey={offer.imageKey} size={52} />
        <Column fill gap="none">
          <Text ink={offer.available ? 'main' : 'faint'} numberOfLines={2}>
            {name}
          </Text>
          {offer.available && (
            <Text voice="caption" ink="faint">
              {t('ordering.cart.each', { amount: formatMad(line.unitPriceMad, language) })}
            </Text>
          )}
        </Column>
      </Touchable>
      {offer.available && (
        <Row wrap style={styles.figures}>
          <Row gap="xs" style={styles.controls}>
            <QuantityStepper
              value={line.quantity}
              max={Math.min(offer.stock, MAX_QUANTITY)}
              label={t('ordering.cart.quantityOf', { name })}
              onChange={(quantity) => changeCartLine(offerId, { quantity })}
            />
            <IconButton
              icon={Trash}
              size={20}
              ink="faint"
              label={t('common.removeNamed', { name })}
              onPress={() => removeCartLine(stored)}
            />
          </Row>
          <Price voice="price" mad={line.lineTotalMad} />
        </Row>
      )}
      <LineNotices line={line} city={city} />
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: SPACE.xs },
  // On a narrow phone the amount drops to a line of its own, and stays at the end of it.
  figures: { justifyContent: 'flex-end' },
  controls: { flexGrow: 1 },
  product: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
});
