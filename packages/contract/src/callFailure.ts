import { isAxiosError, isCancel } from 'axios';
import { refusalReply, type RefusalCode, type RefusalReply, type RefusedLine } from './refusals';

/** The server's own codes, and the three ways of getting no answer from it. */
export type FailureCode = RefusalCode | 'unreachable' | 'timed_out' | 'aborted';

export class CallFailure extends Error {
  override readonly name = 'CallFailure';
  readonly code: FailureCode;
  /** Null when the server gave no answer, so a write may or may not have happened. */
  readonly status: number | null;
  readonly fields: Record<string, string>;
  readonly lines: RefusedLine[];

  constructor(status: number | null, refusal: RefusalReply) {
    super(refusal.message);
    this.status = status;
    this.code = refusal.code as FailureCode;
    this.fields = refusal.fields ?? {};
    this.lines = refusal.lines ?? [];
  }
}

/** Calls that expect a file receive even their refusal as bytes. */
function refusalIn(data: unknown): RefusalReply | undefined {
  if (!(data instanceof ArrayBuffer || data instanceof Uint8Array))
    return refusalReply.safeParse(data).data;
  try {
    return refusalIn(JSON.parse(new TextDecoder().decode(data)));
  } catch {
    return undefined;
  }
}

/** An answer that is not ours, such as a proxy's or a captive portal's page, counts as none. */
export function toCallFailure(error: unknown): CallFailure {
  if (isCancel(error)) return new CallFailure(null, { code: 'aborted', message: 'Call aborted' });
  const { response, code } = isAxiosError(error) ? error : { response: undefined, code: undefined };
  const refusal = refusalIn(response?.data);
  if (response && refusal) return new CallFailure(response.status, refusal);
  return code === 'ETIMEDOUT'
    ? new CallFailure(null, { code: 'timed_out', message: 'The server took too long to answer' })
    : new CallFailure(null, { code: 'unreachable', message: 'The server could not be reached' });
}
