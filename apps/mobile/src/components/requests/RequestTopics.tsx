/** The Request form, opened from each thing that can be asked about. */
import { inLanguage } from '@tajhiz/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProductSheet } from '@/api/catalog';
import { useTradeListing } from '@/api/listings';
import { useOrderSlip } from '@/api/orders';
import { AccountGate } from '@/components/account';
import { ListingWithdrawn } from '@/components/hospitality/ListingScreen';
import { QueryView, Screen } from '@/components/ui';
import type { Loadable } from '@/components/ui/QueryView';
import { useLanguage } from '@/stores/preferences';
import { RequestForm, type RequestTopic } from './RequestForm';

interface TopicLoaderProps<Data> {
  query: Loadable<Data>;
  topicOf: (data: Data) => RequestTopic;
}

/** Once the form is open, no refetch takes it and its text away. */
function TopicLoader<Data>({ query, topicOf }: TopicLoaderProps<Data>): ReactNode {
  const { t } = useTranslation();
  const [topic, setTopic] = useState<RequestTopic>();
  if (!topic && query.data) setTopic(topicOf(query.data));
  if (topic?.recipients.length) return <RequestForm topic={topic} />;
  return (
    <Screen title={t('hospitality.form.title')} backTo="/services">
      <QueryView query={query} missing={<ListingWithdrawn />}>
        {() => <ListingWithdrawn />}
      </QueryView>
    </Screen>
  );
}

export function ListingRequest({ id }: { id: string }): ReactNode {
  const language = useLanguage();
  return (
    <TopicLoader
      query={useTradeListing(id)}
      topicOf={(listing) => {
        const name = inLanguage(language, listing.title, listing.titleAr);
        const imageKey = listing.imageKeys[0];
        return { field: 'listingId', name, imageKey, recipients: [listing], subject: name };
      }}
    />
  );
}

function OwnOrderRequest({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <TopicLoader
      query={useOrderSlip('buyer', id)}
      topicOf={(order) => {
        const name = t('hospitality.form.order', { number: order.number });
        const imageKey = order.lines[0]?.imageKey;
        return { field: 'orderId', name, imageKey, recipients: [order], subject: name };
      }}
    />
  );
}

export function OrderRequest({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <AccountGate title={t('hospitality.form.title')} reason="requests">
      <OwnOrderRequest id={id} />
    </AccountGate>
  );
}

/** `about` is the row of the specification table that the supplier left out. */
export function ProductRequest({ id, about }: { id: string; about?: string }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <TopicLoader
      query={useProductSheet(id)}
      topicOf={(product) => {
        const name = inLanguage(language, product.name, product.nameAr);
        const model = `${product.brand} ${product.model}`.trim() || name;
        return {
          field: 'offerId',
          name,
          imageKey: product.imageKey,
          recipients: product.offers,
          subject: about ? `${model} · ${about}` : name,
          message: about && t('hospitality.form.question', { about, model }),
        };
      }}
    />
  );
}
