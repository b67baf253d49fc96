import { SECOND_MS } from '@tajhiz/rules';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Row, Text } from '@/components/ui';
import { failureMessage } from '@/lib/failures';
import { TOUCH_SIZE } from '@/theme';

/** As tall as the button that follows it, so that nothing moves. */
const WAITING = { minHeight: TOUCH_SIZE };

export interface CodeSender {
  /** Resolves to whether the code left. A failure shows in `ResendCode`. */
  send: () => Promise<boolean>;
  sending: boolean;
  error: Error | null;
  /** When another code may be asked for. Null until one has left. */
  resendAt: number | null;
}

export function useCodeSender(request: () => Promise<{ resendInSeconds: number }>): CodeSender {
  const [resendAt, setResendAt] = useState<number | null>(null);
  const { mutateAsync, isPending, error } = useMutation({
    mutationFn: request,
    onSuccess: ({ resendInSeconds }) => setResendAt(Date.now() + resendInSeconds * SECOND_MS),
  });
  const send = (): Promise<boolean> => mutateAsync().then(Boolean, () => false);
  return { send, sending: isPending, error, resendAt };
}

/** Counts from the clock, since timers stop while the user is in their mail app. */
function useSecondsUntil(at: number): number {
  const [now, setNow] = useState(Date.now);
  const waiting = now < at;
  useEffect(() => {
    if (!waiting) return;
    const timer = setInterval(() => setNow(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, [waiting]);
  return Math.max(0, Math.floor((at - now) / SECOND_MS));
}

function ResendButton({ sender }: { sender: CodeSender }): ReactNode {
  const { t } = useTranslation();
  const seconds = useSecondsUntil(sender.resendAt ?? 0);
  if (seconds > 0) {
    return (
      <Row style={WAITING}>
        <Text voice="caption" ink="faint">
          {t('account.code.resendIn', { seconds })}
        </Text>
      </Row>
    );
  }
  return (
    <Button
      kind="link"
      label={t(sender.resendAt === null ? 'account.code.ask' : 'account.code.resend')}
      busy={sender.sending}
      onPress={() => void sender.send()}
    />
  );
}

export function SendingProblem({ sender }: { sender: CodeSender }): ReactNode {
  const { t } = useTranslation();
  return sender.error && <Notice tone="danger" message={failureMessage(t, sender.error)} />;
}

export function ResendCode({ sender }: { sender: CodeSender }): ReactNode {
  return (
    <>
      <SendingProblem sender={sender} />
      <ResendButton key={sender.resendAt} sender={sender} />
    </>
  );
}
