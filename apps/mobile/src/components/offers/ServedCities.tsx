import type { VendorOffer } from '@tajhiz/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCityName } from '@/api/cities';
import { Icon, LeaderRow, Row, Text, Touchable } from '@/components/ui';
import { TOUCH_SIZE } from '@/theme';

const NAMED_IN_ROW = 2;
const ROW_HEIGHT = 24;
/** A target for a thumb that takes the height of any other row. */
const ROW_SIZED = { marginVertical: (ROW_HEIGHT - TOUCH_SIZE) / 2 };
const GIVES_WAY = { flexShrink: 1 };

/** Where an offer is delivered. A long list of cities opens on a tap. */
export function ServedCities({
  offer,
  city,
}: {
  offer: VendorOffer;
  city: string | null;
}): ReactNode {
  const { t } = useTranslation();
  const nameOf = useCityName();
  const [open, setOpen] = useState(false);
  const names = [...offer.deliveryCities]
    .sort((a, b) => Number(b === city) - Number(a === city))
    .map(nameOf);
  const listed = names.join(t('ordering.listSeparator'));
  const folded = !offer.deliversEverywhere && names.length > NAMED_IN_ROW;

  function summary(): string {
    if (offer.deliversEverywhere) return t('ordering.offers.everywhere');
    if (folded) return t('ordering.offers.cityCount', { count: names.length });
    return listed || t('ordering.offers.nowhere');
  }

  const row = (
    <LeaderRow label={t('ordering.offers.cities')}>
      <Row gap="xs">
        <Text voice="label" align="end" style={GIVES_WAY}>
          {summary()}
        </Text>
        {folded && <Icon icon={open ? ChevronUp : ChevronDown} size={16} ink="accent" />}
      </Row>
    </LeaderRow>
  );
  if (!folded) return row;
  return (
    <>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={ROW_SIZED}>
        {row}
      </Touchable>
      {open && (
        <Text voice="caption" ink="soft">
          {listed}
        </Text>
      )}
    </>
  );
}
