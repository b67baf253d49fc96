import type { cartRoutes } from '@tajhiz/contract';
import { MAX_CART_LINES, priceCart } from '@tajhiz/rules';
import { violates } from '../db/sqlErrors';
import type { HandlersFor } from '../http/handler';
import { Refusal } from '../http/refusal';
import { applyCartEdits, readCartLines } from './cartLines';
import { readCartOffers } from './cartOffers';

export const cartHandlers: HandlersFor<typeof cartRoutes> = {
  async readCart({ actor: { userId }, query }, { db }) {
    const lines = await readCartLines(db.member(userId), userId);
    return priceCart(lines, query.city ?? null);
  },

  async editCart({ actor: { userId }, body }, { db, clock }) {
    // Read before any wait for a connection, which would make the edits look later than they are.
    const now = clock.now();
    try {
      const [, lines] = await db.asUser(userId, (tx) =>
        tx.commitBehind(
          Promise.all([applyCartEdits(tx, userId, body, now), readCartLines(tx, userId)]),
        ),
      );
      return priceCart(lines, null);
    } catch (error) {
      if (!violates(error, 'cart_full')) throw error;
      throw new Refusal('cart_full', { message: `A cart holds ${MAX_CART_LINES} lines at most` });
    }
  },

  async listCartOffers({ query }, { db }) {
    const offers = await readCartOffers(db.guest, query.id);
    return { items: offers.filter((offer) => offer.available) };
  },
};
