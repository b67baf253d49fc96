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

export const SUMMARY_WORDS = {
  fr: {
    kind: 'Récapitulatif de commande',
    title: (number: string) => `Commande ${number}`,
    placed: (day: string) => `Passée le ${day}`,
    status: (status: string) => `Statut : ${status}`,
    buyer: 'Acheteur',
    vendor: 'Vendeur',
    delivery: 'Livraison',
    tracking: (number: string) => `Numéro de suivi : ${number}`,
    items: 'Articles',
    columns: ['Désignation', 'Qté', 'Prix unitaire TTC', 'TVA', 'Total TTC'],
    beforeVat: (rate: string) => `Articles HT, TVA à ${rate}`,
    vat: (rate: string) => `TVA à ${rate}`,
    deliveryFee: 'Livraison TTC',
    total: 'Total TTC',
    footer: (number: string, day: string) =>
      `${number}, édité le ${day}. Ce récapitulatif n’est pas une facture : demandez-la au vendeur.`,
  },
  ar: {
    kind: 'ملخّص الطلبية',
    title: (number: string) => `الطلبية ${number}`,
    placed: (day: string) => `بتاريخ ${day}`,
    status: (status: string) => `الحالة: ${status}`,
    buyer: 'المشتري',
    vendor: 'البائع',
    delivery: 'التوصيل',
    tracking: (number: string) => `رقم التتبّع: ${number}`,
    items: 'المنتجات',
    columns: ['المنتج', 'الكمية', 'سعر الوحدة مع الضريبة', 'الضريبة', 'المجموع مع الضريبة'],
    beforeVat: (rate: string) => `المنتجات قبل ضريبة ${rate}`,
    vat: (rate: string) => `الضريبة على القيمة المضافة ${rate}`,
    deliveryFee: 'التوصيل مع الضريبة',
    total: 'المجموع مع الضريبة',
    footer: (number: string, day: string) =>
      `ملخّص الطلبية ${number}، صدر في ${day}. هذا الملخّص ليس فاتورة: اطلبها من البائع.`,
  },
};
