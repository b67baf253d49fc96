/**
 * A push shows on a locked screen and passes through Expo, Apple and Google, so it holds an order's
 * number and nothing that anyone typed. A vendor's mail never quotes the buyer, because the buyer's
 * erasure could not reach it.
 */
import type { OrderSlip, TradeSide } from '@tajhiz/contract';
import { formatMad, inLanguage, isolateLtr, type Language } from '@tajhiz/rules';
import type { Letter } from '../mail/letter';
import { PAYMENT_WORDS } from '../ordering/orderWords';
import type { Occasion } from './occasions';

export type NoticeTopic = OrderSlip | Pick<OrderSlip, 'id' | 'userId' | 'vendorId' | 'vendorName'>;

interface Voice {
  occasion: Occasion;
  topic: NoticeTopic;
  side: TradeSide;
  language: Language;
}

/** `#` stands for the order's number. */
const HEADLINES: Record<Occasion | 'receipt', Record<Language, [title: string, body: string]>> = {
  placed: {
    fr: ['Nouvelle commande #', 'Confirmez-la ou refusez-la dans l’application.'],
    ar: ['طلبية جديدة #', 'أكّدها أو ارفضها في التطبيق.'],
  },
  receipt: {
    fr: ['Commande # passée', 'Merci. Le vendeur doit maintenant la confirmer.'],
    ar: ['أُرسلت الطلبية #', 'شكرا لك. الطلبية الآن في انتظار تأكيد البائع.'],
  },
  confirmed: {
    fr: ['Commande # confirmée', 'Le vendeur prépare votre commande.'],
    ar: ['تم تأكيد الطلبية #', 'البائع يحضّر طلبيتك.'],
  },
  shipped: {
    fr: ['Commande # expédiée', 'Votre commande est en route.'],
    ar: ['تم شحن الطلبية #', 'طلبيتك في الطريق إليك.'],
  },
  tracking: {
    fr: ['Suivi de la commande #', 'Le vendeur a modifié le numéro de suivi.'],
    ar: ['تتبّع الطلبية #', 'غيّر البائع رقم التتبع.'],
  },
  delivered: {
    fr: ['Commande # livrée', 'Le vendeur indique que votre commande est arrivée.'],
    ar: ['تم تسليم الطلبية #', 'أفاد البائع بأن طلبيتك وصلت.'],
  },
  rejected: {
    fr: ['Commande # refusée', 'Le vendeur ne peut pas y donner suite.'],
    ar: ['رُفضت الطلبية #', 'يتعذّر على البائع تلبيتها.'],
  },
  cancelled: {
    fr: ['Commande # annulée', 'Le client l’a annulée. Les articles sont remis en stock.'],
    ar: ['أُلغيت الطلبية #', 'ألغاها الزبون، وأُعيدت السلع إلى المخزون.'],
  },
  request_sent: {
    fr: ['Nouvelle demande', 'Un client vous a écrit. Répondez-lui dans l’application.'],
    ar: ['طلب جديد', 'راسلك زبون. أجبه في التطبيق.'],
  },
  request_read: {
    fr: ['Demande lue', 'Le prestataire a ouvert votre demande.'],
    ar: ['تمت قراءة طلبك', 'فتح مقدّم الخدمة طلبك.'],
  },
  request_reply: {
    fr: ['Nouveau message', 'Une demande a reçu une réponse. Lisez-la dans l’application.'],
    ar: ['رسالة جديدة', 'وصل رد على أحد الطلبات. اقرأه في التطبيق.'],
  },
  request_closed: {
    fr: ['Demande clôturée', 'Votre interlocuteur a clôturé une demande.'],
    ar: ['أُغلق طلب', 'أغلق الطرف الآخر أحد الطلبات.'],
  },
};

const LABELS = {
  fr: {
    from: 'Vendeur :',
    provider: 'Prestataire :',
    tracking: 'Numéro de suivi :',
    reason: 'Motif :',
    delivery: 'Livraison :',
    total: 'Total TTC :',
    payment: 'Paiement :',
    rib: 'RIB :',
    reference: 'Référence du virement :',
    footer: 'Choisissez les e-mails que vous recevez dans l’application : Compte, Notifications.',
  },
  ar: {
    from: 'البائع:',
    provider: 'مقدّم الخدمة:',
    tracking: 'رقم التتبع:',
    reason: 'السبب:',
    delivery: 'التوصيل:',
    total: 'المجموع شاملا الضريبة:',
    payment: 'الدفع:',
    rib: 'رقم الحساب البنكي:',
    reference: 'مرجع التحويل:',
    footer: 'اختر الرسائل التي تصلك من التطبيق: الحساب، الإشعارات.',
  },
} satisfies Record<Language, Record<string, string>>;

type Fact = [label: keyof (typeof LABELS)['fr'], value: string | null | false];

function code(text: string | null, language: Language): string | null {
  return text && language === 'ar' ? isolateLtr(text) : text;
}

export function pushWording({ occasion, topic, side, language }: Voice): {
  title: string;
  body: string;
} {
  const isReceipt = occasion === 'placed' && side === 'buyer';
  const [title, body] = HEADLINES[isReceipt ? 'receipt' : occasion][language];
  const number = code('number' in topic ? topic.number : null, language);
  return { title: title.replace('#', number ?? ''), body };
}

function paragraphOf(facts: Fact[], language: Language): string {
  return facts
    .flatMap(([label, value]) => (value ? [`${LABELS[language][label]} ${value}`] : []))
    .join('\n');
}

function orderParagraphs(order: OrderSlip, { occasion, side, language }: Voice): string[] {
  const money = (mad: string): string => formatMad(mad, language);
  const toBuyer = side === 'buyer';
  const toPay = toBuyer && order.vendorRib !== null && ['placed', 'confirmed'].includes(occasion);
  const tracked = occasion === 'shipped' || occasion === 'tracking';
  const news: Fact[] = [
    ['from', toBuyer && order.vendorName],
    ['tracking', tracked && code(order.trackingNumber, language)],
    ['reason', occasion === 'rejected' && order.rejectionReason],
  ];
  const lines = order.lines.map((line) => {
    const name = inLanguage(language, line.productName, line.productNameAr);
    return `${line.quantity} × ${name} — ${money(line.lineTotalMad)}`;
  });
  const bill: Fact[] = [
    ['delivery', money(order.deliveryFeeMad)],
    ['total', money(order.totalMad)],
    ['payment', PAYMENT_WORDS[order.paymentMethod][language]],
    ['rib', toPay && code(order.vendorRib, language)],
    ['reference', toPay && code(order.number, language)],
  ];
  return [paragraphOf(news, language), lines.join('\n'), paragraphOf(bill, language)];
}

export function mailWording(voice: Voice): Pick<Letter, 'subject' | 'paragraphs'> {
  const { topic, side, language } = voice;
  const { title, body } = pushWording(voice);
  const details =
    'number' in topic
      ? orderParagraphs(topic, voice)
      : [paragraphOf([['provider', side === 'buyer' && topic.vendorName]], language)];
  return {
    subject: title,
    paragraphs: [body, ...details.filter(Boolean), LABELS[language].footer],
  };
}
