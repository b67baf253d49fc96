import type { Language } from '@tajhiz/rules';
import { delaysIn, type Delays } from './delays';

export type Problem = 'email' | 'code' | 'tooMany' | 'fault';

interface DeletionWords {
  title: string;
  intro: string;
  email: string;
  sendCode: string;
  codeSent: string;
  code: string;
  confirm: string;
  startAgain: string;
  doneTitle: string;
  done: string;
  problems: Record<Problem, string>;
  consequences: { title: string; points: string[] }[];
}

const fr = (delays: Delays): DeletionWords => ({
  title: 'Supprimer mon compte',
  intro:
    'Vous n’avez pas besoin de l’application. Nous envoyons un code à l’adresse du compte pour vérifier qu’elle est à vous.',
  email: 'Adresse e-mail du compte',
  sendCode: 'Recevoir un code',
  codeSent: 'Saisissez le code à 6 chiffres envoyé à',
  code: 'Code reçu par e-mail',
  confirm: 'Supprimer mon compte',
  startAgain: 'Changer d’adresse ou redemander un code',
  doneTitle: 'Demande reçue',
  done: `Si un compte utilise cette adresse, il est déconnecté de tous ses appareils et sera effacé ${delays.grace} après la première demande. Un e-mail en donne la date. D’ici là, vous pouvez annuler en vous connectant à l’application.`,
  problems: {
    email: 'Saisissez une adresse comme nom@exemple.ma.',
    code: 'Ce code est faux ou a expiré. Vérifiez-le, ou demandez-en un autre.',
    tooMany: `Trop d’essais. Réessayez dans ${delays.wait}.`,
    fault: 'La demande n’a pas abouti. Réessayez dans un instant.',
  },
  consequences: [
    {
      title: 'Quand',
      points: [
        `Le compte est effacé ${delays.grace} après la demande, avec un rappel ${delays.reminder} avant. Nos sauvegardes sont gardées ${delays.backups} : tout a disparu sous ${delays.promise}.`,
        'Jusqu’à l’effacement, connectez-vous à l’application pour annuler, suivre vos commandes ou télécharger vos données.',
      ],
    },
    {
      title: 'Ce qui est effacé',
      points: [
        'Votre e-mail, votre mot de passe, votre profil, vos adresses, vos appareils, votre panier, vos favoris, vos réglages, vos demandes et leurs réponses.',
        'Sur vos commandes : les noms, l’adresse, le téléphone, l’ICE, les notes et le numéro de suivi. Celles qui ne sont pas encore confirmées sont annulées.',
      ],
    },
    {
      title: 'Ce qui reste',
      points: [
        'Vos commandes, sans votre identité : numéro, vendeur, articles, montants, dates, statuts et ville.',
        'Les réponses et numéros de suivi que vous avez écrits pour un vendeur, sans leur auteur.',
        'Les jours de la demande et de l’effacement, sans rien qui vous désigne.',
        'Les vendeurs gardent leurs propres factures, et peuvent les rapprocher d’un numéro de commande.',
      ],
    },
  ],
});

const ar = (delays: Delays): DeletionWords => ({
  title: 'حذف حسابي',
  intro: 'لا تحتاج إلى التطبيق. نرسل رمزًا إلى البريد الإلكتروني للحساب للتأكد من أنه لك.',
  email: 'البريد الإلكتروني للحساب',
  sendCode: 'أرسل لي رمزًا',
  codeSent: 'أدخل الرمز المكوّن من 6 أرقام المرسل إلى',
  code: 'الرمز المرسل بالبريد',
  confirm: 'احذف حسابي',
  startAgain: 'تغيير البريد أو طلب رمز جديد',
  doneTitle: 'توصلنا بطلبك',
  done: `إذا كان هناك حساب بهذا البريد، فقد سُجّل خروجه من جميع الأجهزة وسيُمحى بعد ${delays.grace} من أول طلب. تجد التاريخ في رسالة إلكترونية. يمكنك التراجع قبل ذلك بتسجيل الدخول إلى التطبيق.`,
  problems: {
    email: 'أدخل بريدًا إلكترونيًا صحيحًا.',
    code: 'الرمز خاطئ أو انتهت صلاحيته. تحقق منه أو اطلب رمزًا آخر.',
    tooMany: `محاولات كثيرة. أعد المحاولة بعد ${delays.wait}.`,
    fault: 'تعذّر إتمام الطلب. أعد المحاولة بعد قليل.',
  },
  consequences: [
    {
      title: 'متى',
      points: [
        `يُمحى الحساب بعد ${delays.grace} من الطلب، مع تذكير قبل ذلك بـ${delays.reminder}. نحتفظ بالنسخ الاحتياطية ${delays.backups}، فيزول كل شيء خلال ${delays.promise}.`,
        'إلى حين المحو، سجّل الدخول إلى التطبيق للتراجع أو تتبّع طلبياتك أو تنزيل بياناتك.',
      ],
    },
    {
      title: 'ما يُمحى',
      points: [
        'بريدك وكلمة مرورك وملفك وعناوينك وأجهزتك وسلتك ومفضلتك وإعداداتك وطلباتك والردود عليها.',
        'من طلبياتك: الأسماء والعنوان والهاتف والتعريف الموحد للمقاولة والملاحظات ورقم التتبع. وتُلغى الطلبيات التي لم تُؤكَّد بعد.',
      ],
    },
    {
      title: 'ما يبقى',
      points: [
        'طلبياتك دون هويتك: الرقم والبائع والمنتجات والمبالغ والتواريخ والحالات والمدينة.',
        'الردود وأرقام التتبع التي كتبتها باسم بائع، دون ذكر كاتبها.',
        'يوم الطلب ويوم المحو، دون ما يدل عليك.',
        'يحتفظ البائعون بفواتيرهم، ويمكنهم مطابقتها مع رقم الطلبية.',
      ],
    },
  ],
});

export function deletionWords(language: Language): DeletionWords {
  return { fr, ar }[language](delaysIn(language));
}
