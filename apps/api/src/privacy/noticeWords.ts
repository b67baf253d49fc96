import type { Language } from '@tajhiz/rules';
import { delaysIn, type Delays } from './delays';

interface NoticeWords {
  title: string;
  intro: string;
  operator: string;
  contact: string;
  sections: { title: string; points: string[] }[];
  deletion: string;
}

const fr = (delays: Delays): NoticeWords => ({
  title: 'Confidentialité',
  intro:
    'Le catalogue se consulte sans compte. Nous ne vendons aucune donnée, et n’utilisons ni publicité, ni mesure d’audience, ni cookie.',
  operator: 'Responsable du traitement :',
  contact: 'Contact :',
  sections: [
    {
      title: 'Ce que nous gardons, et pourquoi',
      points: [
        'Pour votre compte : e-mail, empreinte du mot de passe, nom, téléphone, ville, langue, nom et type de l’établissement, ICE.',
        'Pour vos achats : adresses, contacts et caractéristiques des locaux, panier, favoris, commandes, demandes et réponses. Aucune carte bancaire n’est demandée.',
        'Pour la sécurité et les notifications : nom et dernière utilisation de chaque appareil connecté, son jeton de notification, vos réglages, les codes envoyés et le nombre d’essais, lié à une empreinte de l’adresse IP.',
        'Si vous répondez pour un vendeur : votre lien avec lui et vos actions en son nom.',
        'Vos recherches récentes restent sur votre téléphone. Les journaux de notre serveur ne contiennent aucune donnée personnelle.',
      ],
    },
    {
      title: 'Combien de temps',
      points: [
        'Les données du compte : jusqu’à sa suppression, décrite plus bas.',
        `Un appareil connecté : jusqu’à sa déconnexion, ou ${delays.idleSession} sans utilisation.`,
        `Les codes et les compteurs d’essais : moins d’une heure. Les sauvegardes : ${delays.backups}.`,
      ],
    },
    {
      title: 'Qui les reçoit',
      points: [
        'Le vendeur à qui vous commandez : noms, téléphone, adresse de livraison, ICE et note. Celui à qui vous écrivez : votre nom, votre message, votre budget et le contact choisi.',
        'Nos administrateurs, notre hébergeur et notre service d’envoi d’e-mails, pour faire fonctionner le service.',
        'Si vous acceptez les notifications : Expo, puis Apple ou Google, y compris hors du Maroc. Elles ne contiennent rien de ce que vous avez saisi.',
        'Si les rapports d’erreur sont activés dans l’application : Sentry reçoit l’erreur et les versions, sans votre identité, et voit votre adresse IP.',
      ],
    },
    {
      title: 'Vos droits',
      points: [
        'Dans l’application, sous Compte, vous pouvez corriger vos données, les télécharger et supprimer votre compte.',
        'Pour exercer vos droits d’accès, de rectification et d’opposition (loi 09-08), écrivez au contact ci-dessus. Vous pouvez aussi saisir la CNDP.',
      ],
    },
  ],
  deletion: 'Si vous supprimez votre compte',
});

const ar = (delays: Delays): NoticeWords => ({
  title: 'الخصوصية',
  intro:
    'يمكن تصفح الكتالوج دون حساب. لا نبيع أي بيانات، ولا نستعمل إعلانات ولا قياسًا للجمهور ولا ملفات تعريف الارتباط.',
  operator: 'المسؤول عن المعالجة:',
  contact: 'للتواصل:',
  sections: [
    {
      title: 'ما نحتفظ به ولماذا',
      points: [
        'لحسابك: البريد الإلكتروني وبصمة كلمة المرور والاسم والهاتف والمدينة واللغة واسم المؤسسة ونوعها والتعريف الموحد للمقاولة.',
        'لمشترياتك: العناوين وجهات الاتصال وخصائص المحل والسلة والمفضلة والطلبيات والطلبات والردود. لا نطلب أي بطاقة بنكية.',
        'للأمان والإشعارات: اسم كل جهاز متصل وآخر استعمال له ورمز إشعاراته، وإعداداتك، والرموز المرسلة، وعدد المحاولات مرتبطًا ببصمة لعنوان IP.',
        'إذا كنت تمثّل بائعًا: صلتك به وما تقوم به باسمه.',
        'تبقى عمليات بحثك الأخيرة على هاتفك. ولا تتضمن سجلات خادمنا أي بيانات شخصية.',
      ],
    },
    {
      title: 'مدة الاحتفاظ',
      points: [
        'بيانات الحساب: إلى حين حذفه كما هو مبيّن أدناه.',
        `الجهاز المتصل: إلى حين تسجيل خروجه، أو بعد ${delays.idleSession} دون استعمال.`,
        `الرموز وعدّادات المحاولات: أقل من ساعة. النسخ الاحتياطية: ${delays.backups}.`,
      ],
    },
    {
      title: 'من يتلقاها',
      points: [
        'البائع الذي تشتري منه: الأسماء والهاتف وعنوان التوصيل والتعريف الموحد للمقاولة والملاحظة. والبائع الذي تراسله: اسمك ورسالتك وميزانيتك ووسيلة التواصل التي اخترتها.',
        'مسؤولو الإدارة لدينا ومزوّد الاستضافة وخدمة إرسال البريد، لتشغيل الخدمة.',
        'إذا قبلت الإشعارات: Expo ثم Apple أو Google، بما في ذلك خارج المغرب. لا تتضمن الإشعارات شيئًا مما كتبته.',
        'إذا كانت تقارير الأخطاء مفعّلة في التطبيق: تتلقى Sentry الخطأ وأرقام الإصدارات دون هويتك، وترى عنوان IP الخاص بك.',
      ],
    },
    {
      title: 'حقوقك',
      points: [
        'من قسم الحساب في التطبيق، يمكنك تصحيح بياناتك وتنزيلها وحذف حسابك.',
        'لممارسة حقوق الولوج والتصحيح والتعرض (القانون 09.08)، راسل جهة التواصل أعلاه. ويمكنك أيضًا اللجوء إلى اللجنة الوطنية لمراقبة حماية المعطيات ذات الطابع الشخصي.',
      ],
    },
  ],
  deletion: 'إذا حذفت حسابك',
});

export function noticeWords(language: Language): NoticeWords {
  return { fr, ar }[language](delaysIn(language));
}
