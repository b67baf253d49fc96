import { formatMad, MAX_QUANTITY, priceLine } from '@tajhiz/rules';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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
import { nameIn } from '@/lib/typesetting';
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
  const name = nameIn(language, offer.productName, offer.productNameAr);

  return (
    <Column gap="sm" testID="cart-line" style={styles.line}>
      <Row gap="none" align="flex-start">
        <Touchable
          role="link"
          onPress={() => router.push(`/products/${offer.productId}`)}
          style={styles.product}
        >
          <Picture imageKey={offer.imageKey} size={52} />
          <Column fill gap="none">
            <Text ink={offer.available ? 'main' : 'faint'}>{name}</Text>
            {offer.available && (
              <Text voice="caption" ink="faint">
                {t('ordering.cart.each', { amount: formatMad(line.unitPriceMad, language) })}
              </Text>
            )}
          </Column>
        </Touchable>
        {offer.available && (
          <IconButton
            icon={Trash}
            size={20}
            ink="faint"
            label={t('common.removeNamed', { name })}
            onPress={() => removeCartLine(stored)}
            style={styles.remove}
          />
        )}
      </Row>
      {offer.available && (
        <Row wrap gap="xs">
          <QuantityStepper
            value={line.quantity}
            max={Math.min(offer.stock, MAX_QUANTITY)}
            label={t('ordering.cart.quantityOf', { name })}
            onChange={(quantity) => changeCartLine(offerId, { quantity })}
          />
          <View style={styles.amount}>
            <Price voice="price" mad={line.lineTotalMad} />
          </View>
        </Row>
      )}
      <LineNotices line={line} city={city} />
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: SPACE.xs },
  // On a narrow phone the amount drops to a line of its own, and stays at the end of it.
  amount: { marginStart: 'auto' },
  remove: { marginEnd: -SPACE.md },
  product: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
});
