import {
  blockedLines,
  blocksCheckout,
  type CartFlag,
  type PricedCart,
  type PricedLine,
} from '@tajhiz/rules';
import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCityName } from '@/api/cities';
import { Button, Column, Icon, Notice, Price, Row, Text } from '@/components/ui';
import { nameIn } from '@/lib/typesetting';
import { useLanguage } from '@/stores/preferences';
import type { Tone } from '@/theme';
import { fixFor, isDeadEnd } from './lineFixes';

interface LineProps {
  line: PricedLine;
  city: string | null;
}

const TONES: Partial<Record<CartFlag, Tone>> = { price_changed: 'warning', stock_changed: 'info' };

function FlagNotice({
  flag,
  line,
  city,
  about,
}: LineProps & { flag: CartFlag; about?: string }): ReactNode {
  const { t } = useTranslation();
  const cityName = useCityName();
  const { stock, priceMad } = line.offer;
  return (
    <Notice
      tone={TONES[flag] ?? 'danger'}
      title={t(`ordering.flags.${flag}`, {
        stock,
        before: line.stockAtAdd,
        city: city && cityName(city),
      })}
      message={about}
      action={fixFor(flag, line)}
    >
      {flag === 'price_changed' && (
        <Row wrap gap="xs">
          <Price struck ink="warning" mad={line.priceAtAdd} />
          <Icon icon={ArrowRight} size={14} ink="warning" mirrored />
          <Price mad={priceMad} />
        </Row>
      )}
    </Notice>
  );
}

/** What has changed about a line, each change with its fix. */
export function LineNotices({ line, city }: LineProps): ReactNode {
  const { t } = useTranslation();
  const deadEnd = line.flags.find(isDeadEnd);
  if (!deadEnd) {
    return line.flags.map((flag) => <FlagNotice key={flag} flag={flag} line={line} city={city} />);
  }
  return (
    <Column gap="none">
      <FlagNotice flag={deadEnd} line={line} city={city} />
      <Button
        kind="link"
        label={t('ordering.fixes.otherOffers')}
        onPress={() => router.push(`/products/${line.offer.productId}/offers`)}
      />
    </Column>
  );
}

/** The next thing that stops the order, named and with its fix, for beside the button. */
export function FirstBlock({ cart, city }: { cart: PricedCart; city: string | null }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [line, ...others] = blockedLines(cart);
  const flag = line?.flags.find(blocksCheckout);
  if (!line || !flag) return null;
  const name = nameIn(language, line.offer.productName, line.offer.productNameAr);
  return (
    <Column gap="xs" testID="first-block">
      <Text voice="caption" ink="soft">
        {t('ordering.cart.toFix', { count: others.length + 1 })}
      </Text>
      <FlagNotice flag={flag} line={line} city={city} about={name} />
    </Column>
  );
}
