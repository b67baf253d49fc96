import { BRAND, type Language } from '@tajhiz/rules';
import type { CodePurpose } from '../db/rows.generated';
import type { Letter } from '../mail/letter';
import type { Credentials } from './credentials';

type Wording = Pick<Letter, 'subject' | 'paragraphs'>;

const CODE_USES: Record<CodePurpose, Record<Language, [subject: string, use: string]>> = {
  sign_in: {
    fr: ['Votre code de connexion', `Voici votre code pour accéder à votre compte ${BRAND.fr} :`],
    ar: ['رمز تسجيل الدخول', `هذا رمزك للدخول إلى حسابك في ${BRAND.ar}:`],
  },
  confirmation: {
    fr: ['Votre code de confirmation', 'Voici votre code pour confirmer que c’est bien vous :'],
    ar: ['رمز التأكيد', 'هذا رمزك لتأكيد هويتك:'],
  },
  new_email: {
    fr: [
      'Confirmez votre nouvelle adresse',
      `Voici le code pour rattacher cette adresse à votre compte ${BRAND.fr} :`,
    ],
    ar: ['أكّد بريدك الجديد', `هذا هو الرمز لربط هذا البريد بحسابك في ${BRAND.ar}:`],
  },
  deletion: {
    fr: [
      'Votre code pour supprimer votre compte',
      `Voici le code pour demander la suppression du compte ${BRAND.fr} lié à cette adresse, s’il en existe un :`,
    ],
    ar: [
      'رمز حذف حسابك',
      `هذا هو الرمز لطلب حذف حساب ${BRAND.ar} المرتبط بهذا البريد، إن كان موجودا:`,
    ],
  },
};

const CODE_CAUTION: Record<Language, (minutes: number) => string> = {
  fr: (minutes) =>
    `Il expire dans ${minutes} minutes. Ne le communiquez à personne. Si vous n’avez rien demandé, ignorez ce message.`,
  ar: (minutes) =>
    `تنتهي صلاحيته بعد ${minutes} دقائق. لا تشاركه مع أحد. إن لم تطلبه، فتجاهل هذه الرسالة.`,
};

/** The code stays out of the subject, which a locked phone shows to anyone. */
export function codeLetter(
  purpose: CodePurpose,
  language: Language,
  { code, minutes }: { code: string; minutes: number },
): Omit<Letter, 'to'> {
  const [subject, use] = CODE_USES[purpose][language];
  return { language, subject, paragraphs: [use, code, CODE_CAUTION[language](minutes)] };
}

const NOTICES = {
  password_changed: {
    fr: {
      subject: 'Votre mot de passe a été modifié',
      paragraphs: [
        `Le mot de passe de votre compte ${BRAND.fr} vient d’être modifié, et vos autres appareils ont été déconnectés.`,
        'Si ce n’était pas vous, ouvrez l’application et choisissez « Mot de passe oublié » pour reprendre votre compte.',
      ],
    },
    ar: {
      subject: 'تم تغيير كلمة المرور',
      paragraphs: [
        `تم تغيير كلمة مرور حسابك في ${BRAND.ar}، وسُجّل الخروج من أجهزتك الأخرى.`,
        'إن لم تكن أنت، فافتح التطبيق واختر «نسيت كلمة المرور» لاستعادة حسابك.',
      ],
    },
  },
  // It does not name the new address, because the old one may have been a stranger's.
  email_changed: {
    fr: {
      subject: 'L’adresse de votre compte a changé',
      paragraphs: [
        `Votre compte ${BRAND.fr} utilise maintenant une autre adresse e-mail. Celle-ci ne permet plus de s’y connecter.`,
        'Si ce n’était pas vous, répondez à ce message sans attendre.',
      ],
    },
    ar: {
      subject: 'تغيّر البريد الإلكتروني لحسابك',
      paragraphs: [
        `يستعمل حسابك في ${BRAND.ar} الآن بريدا إلكترونيا آخر، ولم يعد هذا البريد يتيح الدخول إليه.`,
        'إن لم تكن أنت، فأجب عن هذه الرسالة فورا.',
      ],
    },
  },
} satisfies Record<string, Record<Language, Wording>>;

export function securityNotice(kind: keyof typeof NOTICES, account: Credentials): Letter {
  const { id, email, language } = account;
  return { ...NOTICES[kind][language], to: email, language, userId: id };
}
