import type { RequestThread, TradeSide } from '@tajhiz/contract';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { stepRequest, useRequestThread } from '@/api/requests';
import { AccountGate } from '@/components/account';
import { useAction } from '@/components/orders/useAction';
import { askToConfirm, Button, QueryView, Screen } from '@/components/ui';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from '@/lib/keyboard';
import { SPACE } from '@/theme';
import { ReplyBox } from './ReplyBox';
import { counterpartName } from './RequestList';
import { ThreadHead, ThreadMessages } from './ThreadPanels';

interface ThreadProps {
  side: TradeSide;
  id: string;
}

function CloseRequestButton({ side, id }: ThreadProps): ReactNode {
  const { t } = useTranslation();
  const close = useAction(() => stepRequest(side, id, 'close'));
  const label = t('hospitality.thread.close');
  async function ask(): Promise<void> {
    const title = t('hospitality.thread.closeTitle');
    const message = t('hospitality.thread.closeMessage');
    if (await askToConfirm({ title, message, confirmLabel: label })) close.run(undefined);
  }
  return <Button kind="link" label={label} busy={close.busy} onPress={() => void ask()} />;
}

/** It opens on the latest message, and follows new ones. */
function Conversation({ thread, side }: { thread: RequestThread; side: TradeSide }): ReactNode {
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const focused = useIsFocused();
  const { id, unread, updatedAt } = thread;
  useEffect(() => {
    // If this fails the request stays unread, and the next opening tries again.
    if (unread && focused) stepRequest(side, id, 'open').catch(() => {});
  }, [side, id, unread, updatedAt, focused]);
  return (
    <KeyboardAwareScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onContentSizeChange={() => {
        if (thread.replies.length > 0) scroller.current?.scrollToEnd({ animated: false });
      }}
    >
      <ThreadHead thread={thread} side={side} />
      <ThreadMessages thread={thread} side={side} />
    </KeyboardAwareScrollView>
  );
}

function OpenThread({ side, id }: ThreadProps): ReactNode {
  const { t } = useTranslation();
  const query = useRequestThread(side, id);
  const thread = query.data;
  const closed = thread?.status === 'closed';
  return (
    <Screen
      scroll={false}
      title={thread ? counterpartName(t, thread, side) : t('hospitality.thread.title')}
      backTo={side === 'buyer' ? '/requests' : '/vendor?tab=requests'}
      actions={thread && !closed && <CloseRequestButton side={side} id={id} />}
      footer={thread && <ReplyBox side={side} id={id} closed={closed} />}
    >
      <QueryView query={query}>
        {(loaded) => <Conversation thread={loaded} side={side} />}
      </QueryView>
    </Screen>
  );
}

export function ThreadScreen(props: ThreadProps): ReactNode {
  const { t } = useTranslation();
  return (
    <AccountGate title={t('hospitality.thread.title')} reason="requests">
      <OpenThread {...props} />
    </AccountGate>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.md, paddingBottom: SPACE.lg } });
