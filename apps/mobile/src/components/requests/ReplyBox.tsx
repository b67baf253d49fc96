import { REQUEST_MESSAGE_LENGTH, type TradeSide } from '@tajhiz/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { postReply } from '@/api/requests';
import { useLeaveGuard } from '@/components/form';
import { useAction } from '@/components/orders/useAction';
import { Button, Column, Input, Notice, Row } from '@/components/ui';
import { useSendKey } from './useSendKey';

interface ReplyBoxProps {
  side: TradeSide;
  id: string;
  closed: boolean;
}

/** A draft stays on screen even if the other side closes the request meanwhile. */
export function ReplyBox({ side, id, closed }: ReplyBoxProps): ReactNode {
  const { t } = useTranslation();
  const [draft, setDraft] = useState('');
  const sendOnce = useSendKey();
  const send = useAction(
    (message: string) => sendOnce(message, (key) => postReply(side, id, message, key)),
    // Whatever was typed while it was on its way is the start of the next message.
    (_, sent) => setDraft((now) => (now.startsWith(sent) ? now.slice(sent.length).trim() : now)),
  );
  const written = draft.trim() !== '';
  const tooLong = draft.length > REQUEST_MESSAGE_LENGTH;
  useLeaveGuard(written);
  return (
    <>
      {closed && <Notice tone="neutral" message={t('hospitality.errors.request_closed')} />}
      {tooLong && (
        <Notice
          tone="danger"
          message={t('hospitality.thread.tooLong', { max: REQUEST_MESSAGE_LENGTH })}
        />
      )}
      {(written || !closed) && (
        <Row align="flex-end">
          <Column fill>
            <Input
              multiline
              aria-label={t('hospitality.thread.reply')}
              placeholder={t('hospitality.thread.reply')}
              value={draft}
              onChangeText={setDraft}
              invalid={tooLong}
              style={styles.input}
            />
          </Column>
          <Button
            label={t('hospitality.thread.send')}
            disabled={!written || tooLong || closed}
            busy={send.busy}
            onPress={() => send.run(draft)}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 48, maxHeight: 132 } });
