import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

/** Sends under a key that stays the same while the same content fails, so a retry never posts twice. */
export function useSendKey(): (
  content: unknown,
  send: (key: string) => Promise<void>,
) => Promise<void> {
  const unanswered = useRef<{ content: string; key: string }>(null);
  return async (values, send) => {
    const content = JSON.stringify(values);
    if (unanswered.current?.content !== content)
      unanswered.current = { content, key: randomUUID() };
    await send(unanswered.current.key);
    unanswered.current = null;
  };
}
