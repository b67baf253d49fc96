import { REFUSALS, type RefusalCode, type RefusalReply } from '@tajhiz/contract';

/** Thrown to answer with an error. It rolls back the transaction that it passes through. */
export class Refusal extends Error {
  readonly status: number;
  readonly reply: RefusalReply;

  constructor(code: RefusalCode, details: Partial<Omit<RefusalReply, 'code'>> = {}) {
    const [status, message] = REFUSALS[code];
    super(details.message ?? message);
    this.status = status;
    this.reply = { ...details, code, message: this.message };
  }
}

/** A 422 that puts an error code beside one field. */
export function fieldRefusal(field: string, problem: string): Refusal {
  return new Refusal('invalid_fields', { fields: { [field]: problem } });
}

/** Row-level security hides someone else's row, so that is a 404 too. */
export function found<Row>(row: Row | null | undefined): Row {
  if (row === null || row === undefined) throw new Refusal('not_found');
  return row;
}
