/** A cart is the latest edit of each of its lines. An edit states a whole line, never a change. */

/** Keeps the largest possible total inside a wire amount. */
export const MAX_CART_LINES = 100;

export interface CartLine {
  offerId: string;
  /** 0 removes the line. */
  quantity: number;
  /** The price that the buyer last saw and accepted. */
  priceAtAdd: string;
  stockAtAdd?: number | null;
}

export interface CartEdit extends CartLine {
  /** ISO 8601, on the clock of the phone that made the edit. */
  updatedAt: string;
}

/** One edit for each offer: the latest, or of two made at the same moment the last one listed. */
export function latestEdits(edits: readonly CartEdit[]): CartEdit[] {
  const latest = new Map<string, CartEdit>();
  for (const edit of edits) {
    const rival = latest.get(edit.offerId);
    if (!rival || Date.parse(edit.updatedAt) >= Date.parse(rival.updatedAt)) {
      latest.set(edit.offerId, edit);
    }
  }
  return [...latest.values()];
}

/**
 * When an edit was made, on the server's clock. A wrong phone clock is as wrong at `sentAt` as at
 * `updatedAt`, so the age of the edit is right even when both readings are not.
 */
export function editTimeOnServer(updatedAt: string, sentAt: string | undefined, now: Date): Date {
  const age = (sentAt === undefined ? now.getTime() : Date.parse(sentAt)) - Date.parse(updatedAt);
  return new Date(Math.max(now.getTime() - Math.max(age, 0), 0));
}

/** The lines that remain once edits are laid over them. Quantities are replaced, never added. */
export function withEdits<Line extends CartLine>(
  lines: readonly Line[],
  edits: readonly Line[],
): Line[] {
  const byOffer = new Map([...lines, ...edits].map((line) => [line.offerId, line]));
  return [...byOffer.values()].filter((line) => line.quantity > 0);
}
