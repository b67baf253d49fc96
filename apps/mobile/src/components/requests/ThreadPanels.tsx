import type { RequestThread, TradeSide } from '@tajhiz/contract';
import { formatPhone, inLanguage, isolateLtr, spellDate } from '@tajhiz/rules';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import {
  Column,
  LeaderRow,
  MenuGroup,
  MenuRow,
  Price,
  Row,
  showToast,
  Text,
} from '@/components/ui';
import { useLanguage } from '@/stores/preferences';
import { RADIUS, SPACE, themedStyles } from '@/theme';
import { counterpartName, RequestSeal } from './RequestList';

interface PanelProps {
  thread: RequestThread;
  side: TradeSide;
}

function topicOf({ thread, side }: PanelProps): ['listing' | 'order' | 'product', href: string] {
  if (thread.listingId) return ['listing', `/listings/${thread.listingId}`];
  if (thread.productId) return ['product', `/products/${thread.productId}`];
  return ['order', `${side === 'vendor' ? '/vendor' : ''}/orders/${thread.orderId}`];
}

function ContactRow({ byPhone, detail }: { byPhone: boolean; detail: string }): ReactNode {
  const { t } = useTranslation();
  const url = byPhone
    ? `tel:${detail}`
    : `mailto:${encodeURIComponent(detail).replace('%40', '@')}`;
  const noApp = (): void => showToast({ message: t('hospitality.thread.noApp'), failed: true });
  return (
    <MenuRow
      icon={byPhone ? Phone : Mail}
      label={isolateLtr(byPhone ? formatPhone(detail) : detail)}
      detail={t('hospitality.thread.preferred')}
      onPress={() => void Linking.openURL(url).catch(noApp)}
    />
  );
}

export function ThreadHead({ thread, side }: PanelProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const [kind, href] = topicOf({ thread, side });
  const topicName = inLanguage(language, thread.topicName, thread.topicNameAr);
  return (
    <MenuGroup>
      <Column gap="sm" style={styles.summary}>
        <Row align="flex-start">
          <Text fill voice="strong">
            {thread.subject}
          </Text>
          <RequestSeal status={thread.status} side={side} />
        </Row>
        {thread.budgetMad !== null && (
          <LeaderRow label={t('hospitality.budget')}>
            <Price mad={thread.budgetMad} />
          </LeaderRow>
        )}
        {(side === 'buyer' || !thread.contactDetail) && (
          <LeaderRow label={t('hospitality.thread.contact')}>
            <Text voice="label">{t(`hospitality.contact.${thread.contactMethod}.label`)}</Text>
          </LeaderRow>
        )}
      </Column>
      {side === 'vendor' && thread.contactDetail !== null && (
        <ContactRow byPhone={thread.contactMethod === 'phone'} detail={thread.contactDetail} />
      )}
      <MenuRow
        label={t(`hospitality.thread.see.${kind}`)}
        detail={thread.subject.includes(topicName) ? undefined : topicName}
        onPress={() => router.push(href)}
      />
    </MenuGroup>
  );
}

export function ThreadMessages({ thread, side }: PanelProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const first = { id: thread.id, fromVendor: false, message: thread.message, at: thread.createdAt };
  return [first, ...thread.replies].map(({ id, fromVendor, message, at }) => {
    const own = fromVendor === (side === 'vendor');
    const author = own ? t('hospitality.thread.you') : counterpartName(t, thread, side);
    return (
      <View key={id} testID="thread-message" style={[styles.bubble, own && styles.own]}>
        <Text voice="label" ink={own ? 'accent' : 'soft'}>
          {author}
        </Text>
        <Text selectable>{message}</Text>
        <Text voice="caption" ink="faint">
          {spellDate(at, language, 'moment')}
        </Text>
      </View>
    );
  });
}

const useStyles = themedStyles((palette) => ({
  summary: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '88%',
    gap: 2,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  own: { alignSelf: 'flex-end', backgroundColor: palette.selected },
}));
