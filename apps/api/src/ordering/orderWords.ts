/** An order's words on the papers that the server writes. */
import type { PaymentMethod } from '@tajhiz/contract';
import type { Language, OrderStatus } from '@tajhiz/rules';

export const STATUS_WORDS: Record<OrderStatus, Record<Language, string>> = {
  placed: { fr: 'Passée', ar: 'مُرسَلة' },
  confirmed: { fr: 'Confirmée', ar: 'مؤكَّدة' },
  shipped: { fr: 'Expédiée', ar: 'تم الشحن' },
  delivered: { fr: 'Livrée', ar: 'تم التسليم' },
  cancelled: { fr: 'Annulée', ar: 'ملغاة' },
  rejected: { fr: 'Refusée', ar: 'مرفوضة' },
};

export const PAYMENT_WORDS: Record<PaymentMethod, Record<Language, string>> = {
  cod: { fr: 'Espèces à la livraison', ar: 'الدفع عند التسليم' },
  transfer: { fr: 'Virement bancaire', ar: 'تحويل بنكي' },
};
