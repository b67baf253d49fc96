import {
  CONTACT_METHODS,
  idField,
  REQUEST_MESSAGE_LENGTH,
  REQUEST_SUBJECT_LENGTH,
  requestForm,
} from '@tajhiz/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { postRequest } from '@/api/requests';
import { askToSignIn } from '@/components/account/errand';
import {
  AmountField,
  ChoiceField,
  FormScreen,
  TypedField,
  useLeaveGuard,
  useSchemaForm,
} from '@/components/form';
import type { SchemaForm } from '@/components/form/form';
import { offerPush } from '@/components/notices/pushPermission';
import { Card, Column, Picture, Row, Text } from '@/components/ui';
import { useUserId } from '@/stores/session';
import { useSendKey } from './useSendKey';

const schema = requestForm.extend({ topicId: idField });
type Read = z.output<typeof schema>;

export interface RequestTopic {
  field: 'listingId' | 'orderId' | 'offerId';
  name: string;
  imageKey: string | null | undefined;
  /** Who can be asked, each with the id to ask under. A product has one for each of its offers. */
  recipients: { id: string; vendorName: string }[];
  subject: string;
  message?: string;
}

/** Signing in counts as a submission, after which the form's own guard would let the text go. */
function MessageGuard({
  form,
  initial,
}: {
  form: SchemaForm<z.input<typeof schema>, Read>;
  initial: string;
}): null {
  const message = useWatch({ control: form.control, name: 'message' });
  const { isSubmitting } = useFormState({ control: form.control });
  useLeaveGuard(message !== initial && !isSubmitting);
  return null;
}

export function RequestForm({ topic }: { topic: RequestTopic }): ReactNode {
  const { t } = useTranslation();
  const signedIn = useUserId() !== null;
  const sendOnce = useSendKey();
  const { recipients, message = '' } = topic;
  const only = recipients.length === 1 ? recipients[0] : undefined;
  const form = useSchemaForm(schema, {
    topicId: only?.id ?? '',
    subject: topic.subject.slice(0, REQUEST_SUBJECT_LENGTH),
    message,
    contactMethod: 'in_app',
    budgetMad: '',
  });

  async function submit({ topicId, ...fields }: Read): Promise<void> {
    if (!signedIn) return askToSignIn({ reason: 'requests' });
    const body = { ...fields, [topic.field]: topicId };
    await sendOnce(body, (key) => postRequest(body, key));
    router.replace('/requests');
    offerPush();
  }

  return (
    <FormScreen
      title={t('hospitality.form.title')}
      backTo="/services"
      form={form}
      guarded={false}
      submitLabel={t(signedIn ? 'hospitality.form.submit' : 'hospitality.form.signInFirst')}
      onSubmit={submit}
    >
      <MessageGuard form={form} initial={message} />
      <Card>
        <Row gap="md">
          <Picture imageKey={topic.imageKey} size={56} />
          <Column fill gap="none">
            <Text voice="strong">{only?.vendorName ?? topic.name}</Text>
            {only && (
              <Text voice="caption" ink="faint" numberOfLines={2}>
                {topic.name}
              </Text>
            )}
          </Column>
        </Row>
      </Card>
      {!only && (
        <ChoiceField
          control={form.control}
          name="topicId"
          label={t('hospitality.form.vendor')}
          choices={recipients.map(({ id, vendorName }) => ({ value: id, label: vendorName }))}
        />
      )}
      <TypedField control={form.control} name="subject" label={t('hospitality.form.subject')} />
      <TypedField
        control={form.control}
        name="message"
        label={t('hospitality.form.message')}
        hint={t('hospitality.form.messageHint', { max: REQUEST_MESSAGE_LENGTH })}
        multiline
      />
      <ChoiceField
        control={form.control}
        name="contactMethod"
        label={t('hospitality.form.contact')}
        choices={CONTACT_METHODS.map((value) => ({
          value,
          label: t(`hospitality.contact.${value}.label`),
          detail: t(`hospitality.contact.${value}.detail`),
        }))}
      />
      <AmountField
        optional
        control={form.control}
        name="budgetMad"
        label={t('hospitality.budget')}
      />
    </FormScreen>
  );
}
