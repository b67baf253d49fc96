import { spellDate, type Language } from '@tajhiz/rules';
import type { Letter } from '../mail/letter';

export interface Addressee {
  id: string;
  email: string;
  language: Language;
}

const FRENCH = {
  requested: 'Votre demande de suppression est enregistrée',
  repeated: 'Votre demande de suppression est déjà enregistrée',
  reminder: 'Votre compte sera bientôt supprimé',
  reinstated: 'La suppression de votre compte est toujours prévue',
  reprieved: 'La suppression de votre compte a une nouvelle date',
  restored:
    'Nous avons restauré une sauvegarde. Si vous aviez annulé la suppression, annulez-la de nouveau.',
  date: (day: string) => `Votre compte et vos données personnelles seront effacés le ${day}.`,
  howToCancel:
    'Pour garder votre compte, connectez-vous avant cette date et annulez la suppression.',
  ownOrders: (numbers: string) =>
    `Commandes en cours : ${numbers}. À cette date, vos coordonnées en seront effacées et celles qui ne sont pas confirmées seront annulées. Si vous avez payé par virement, voyez le vendeur avant. Pour lui écrire dans l’application, annulez d’abord la suppression.`,
  vendorSubject: 'Les coordonnées d’un acheteur vont être effacées',
  vendorOrders: (numbers: string, day: string) =>
    `Commandes concernées : ${numbers}. Sauf si l’acheteur garde son compte, ses coordonnées en seront effacées le ${day} et celles qui ne sont pas confirmées seront annulées. Terminez la livraison ou le remboursement avant cette date.`,
  allClearSubject: 'Un acheteur garde son compte',
  allClear: (numbers: string) =>
    `Commandes concernées : ${numbers}. L’acheteur a annulé la suppression de son compte. Ses coordonnées restent sur ces commandes, qui suivent leur cours.`,
  cancelled: {
    subject: 'Votre compte est conservé',
    paragraphs: [
      'La suppression de votre compte est annulée. Rien n’a été effacé.',
      'Si ce n’est pas vous, connectez-vous et changez votre mot de passe.',
    ],
  },
  erased: {
    subject: 'Votre compte est supprimé',
    paragraphs: [
      'Votre compte et vos données personnelles sont effacés. Vos commandes sont conservées sans vos coordonnées, et les vendeurs gardent leurs propres factures.',
      'Ce message est le dernier, et nous n’en gardons pas de copie.',
    ],
  },
};

const ARABIC: typeof FRENCH = {
  requested: 'تم تسجيل طلب حذف حسابك',
  repeated: 'طلب حذف حسابك مسجّل من قبل',
  reminder: 'سيُحذف حسابك قريبًا',
  reinstated: 'حذف حسابك ما زال مقررًا',
  reprieved: 'تاريخ جديد لحذف حسابك',
  restored: 'استعدنا نسخة احتياطية. إن كنت قد ألغيت الحذف، فألغه من جديد.',
  date: (day) => `سيُمحى حسابك وبياناتك الشخصية يوم ${day}.`,
  howToCancel: 'للاحتفاظ بحسابك، سجّل الدخول قبل هذا التاريخ وألغِ الحذف.',
  ownOrders: (numbers) =>
    `الطلبيات الجارية: ${numbers}. في هذا التاريخ ستُمحى منها بياناتك وتُلغى غير المؤكدة منها. إن دفعت بتحويل بنكي، فراجع البائع قبل ذلك. لمراسلته في التطبيق، ألغِ الحذف أولًا.`,
  vendorSubject: 'ستُمحى بيانات أحد المشترين',
  vendorOrders: (numbers, day) =>
    `الطلبيات المعنية: ${numbers}. ما لم يحتفظ المشتري بحسابه، ستُمحى منها بياناته يوم ${day} وتُلغى غير المؤكدة منها. أتمم التوصيل أو إرجاع المبلغ قبل هذا التاريخ.`,
  allClearSubject: 'احتفظ أحد المشترين بحسابه',
  allClear: (numbers) =>
    `الطلبيات المعنية: ${numbers}. ألغى المشتري حذف حسابه. تبقى بياناته في هذه الطلبيات، وتواصل مسارها العادي.`,
  cancelled: {
    subject: 'تم الاحتفاظ بحسابك',
    paragraphs: ['أُلغي حذف حسابك، ولم يُمحَ أي شيء.', 'إن لم تكن أنت، فسجّل الدخول وغيّر كلمة المرور.'],
  },
  erased: {
    subject: 'تم حذف حسابك',
    paragraphs: [
      'مُحي حسابك وبياناتك الشخصية. تُحفظ طلبياتك دون بياناتك، ويحتفظ البائعون بفواتيرهم.',
      'هذه آخر رسالة، ولا نحتفظ بنسخة منها.',
    ],
  },
};

const WORDS = { fr: FRENCH, ar: ARABIC };

export type DateOccasion = 'requested' | 'repeated' | 'reminder' | 'reinstated' | 'reprieved';

function envelope({ id, email, language }: Addressee): Pick<Letter, 'to' | 'language' | 'userId'> {
  return { to: email, language, userId: id };
}

export function dateLetter(
  user: Addressee,
  occasion: DateOccasion,
  eraseAt: Date,
  orderNumbers: string[],
): Letter {
  const words = WORDS[user.language];
  return {
    ...envelope(user),
    subject: words[occasion],
    paragraphs: [
      ...(occasion === 'reinstated' || occasion === 'reprieved' ? [words.restored] : []),
      words.date(spellDate(eraseAt, user.language, 'day')),
      ...(orderNumbers.length > 0 ? [words.ownOrders(orderNumbers.join(', '))] : []),
      words.howToCancel,
    ],
  };
}

/** Names the orders and never the buyer. */
export function vendorWarning(staff: Addressee, eraseAt: Date, orderNumbers: string[]): Letter {
  const words = WORDS[staff.language];
  return {
    ...envelope(staff),
    subject: words.vendorSubject,
    paragraphs: [
      words.vendorOrders(orderNumbers.join(', '), spellDate(eraseAt, staff.language, 'day')),
    ],
  };
}

export function vendorAllClear(staff: Addressee, orderNumbers: string[]): Letter {
  const { allClearSubject, allClear } = WORDS[staff.language];
  return {
    ...envelope(staff),
    subject: allClearSubject,
    paragraphs: [allClear(orderNumbers.join(', '))],
  };
}

export function cancellationLetter(user: Addressee): Letter {
  return { ...envelope(user), ...WORDS[user.language].cancelled };
}

export function lastLetter({ email, language }: Addressee): Letter {
  return { to: email, language, leaveNoCopy: true, ...WORDS[language].erased };
}
