import type { RequestStatus, RequestSummary, TradeSide } from '@tajhiz/contract';
import { spellDate } from '@tajhiz/rules';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestPages } from '@/api/requests';
import {
  BlankState,
  Card,
  Column,
  Hairline,
  PagedList,
  Row,
  StatusSeal,
  Text,
} from '@/components/ui';
import { goToTab } from '@/lib/navigation';
import { useLanguage } from '@/stores/preferences';
import type { Tone } from '@/theme';

const TONES: Record<RequestStatus, Tone> = {
  sent: 'warning',
  read: 'info',
  answered: 'success',
  closed: 'neutral',
};

export function RequestSeal({
  status,
  side,
}: {
  status: RequestStatus;
  side: TradeSide;
}): ReactNode {
  const { t } = useTranslation();
  const word = side === 'vendor' && status === 'sent' ? 'received' : status;
  return <StatusSeal tone={TONES[status]} label={t(`hospitality.status.${word}`)} />;
}

export function counterpartName(
  t: TFunction,
  request: Pick<RequestSummary, 'vendorName' | 'senderName'>,
  side: TradeSide,
): string {
  return side === 'buyer' ? request.vendorName : (request.senderName ?? t('hospitality.customer'));
}

function RequestCard({ request, side }: { request: RequestSummary; side: TradeSide }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { id, unread, lastReceived } = request;
  return (
    <Card
      testID="request-card"
      look={unread ? 'marked' : 'plain'}
      onPress={() => router.push(side === 'buyer' ? `/requests/${id}` : `/vendor/requests/${id}`)}
    >
      <Row>
        <Text fill voice="caption" ink="faint">
          {spellDate(request.updatedAt, language, 'moment')}
        </Text>
        <RequestSeal status={request.status} side={side} />
      </Row>
      <Column gap="none">
        <Text voice="strong" numberOfLines={2}>
          {request.subject}
        </Text>
        <Text voice="caption" ink="soft" numberOfLines={1}>
          {counterpartName(t, request, side)}
        </Text>
      </Column>
      <Hairline />
      <Column gap="none">
        {(unread || (side === 'buyer' && lastReceived !== null)) && (
          <Text voice="eyebrow" ink={unread ? 'accent' : 'faint'}>
            {t(unread ? 'hospitality.unread' : 'hospitality.lastReply')}
          </Text>
        )}
        <Text voice="caption" ink={unread ? 'main' : 'faint'} numberOfLines={2}>
          {lastReceived ?? request.message}
        </Text>
      </Column>
    </Card>
  );
}

/** It goes in a `Screen` with `scroll={false}`. */
export function RequestList({ side }: { side: TradeSide }): ReactNode {
  const { t } = useTranslation();
  const browse = { label: t('hospitality.browse'), onPress: () => goToTab('/services') };
  return (
    <PagedList
      query={useRequestPages(side)}
      renderRow={(request) => <RequestCard request={request} side={side} />}
      empty={
        <BlankState
          icon={MessageSquare}
          title={t('hospitality.noRequests.title')}
          message={t(`hospitality.noRequests.${side}`)}
          action={side === 'buyer' ? browse : undefined}
        />
      }
    />
  );
}
