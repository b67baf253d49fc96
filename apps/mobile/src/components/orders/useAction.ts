import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui';
import { failureMessage } from '@/lib/failures';
import { useSession } from '@/stores/session';

interface Action<Input> {
  run: (input: Input) => void;
  busy: boolean;
}

/**
 * A button's call to the server. A failure shows as a toast. `then` gets the answer only while the
 * same user is signed in, so that nothing of theirs reaches the next one's cart or files.
 */
export function useAction<Input, Answer>(
  call: (input: Input) => Promise<Answer>,
  then?: (answer: Answer, input: Input) => unknown,
): Action<Input> {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    async mutationFn(input: Input) {
      const { userId } = useSession.getState();
      const answer = await call(input);
      if (useSession.getState().userId === userId) await then?.(answer, input);
    },
    gcTime: 0,
    onError: (error) => showToast({ message: failureMessage(t, error), failed: true }),
  });
  return { run: mutate, busy: isPending };
}
