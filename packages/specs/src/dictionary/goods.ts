import { choice, type Entry } from './types';

const CONTENTS = 'contenu, contenu net, quantité nette, محتوى';
const SO_MANY_A_PACK = ['pièces', 'quantité', 'unités'].flatMap((what) =>
  ['lot', 'carton', 'colis', 'boîte', 'paquet', 'pack'].map(
    (pack) => `${what} par ${pack}, ${what} ${pack}`,
  ),
);

export const GOODS_ATTRIBUTES = {
  placement: {
    type: 'choice',
    many: 'either',
    group: 'use',
    label: { fr: 'Emplacement', ar: 'مكان الاستعمال' },
    under: 'usage, utilisation, destination, استعمال, استخدام',
    choices: [
      choice('indoor', 'Intérieur', 'داخلي', 'salle, داخل'),
      choice('terrace', 'Terrasse', 'خارجي', 'extérieur, خارج, تراس'),
    ],
  },
  stackable: {
    type: 'flag',
    group: 'use',
    label: { fr: 'Empilable', ar: 'قابل للتكديس' },
    names: 'gerbable',
  },
  seatHeightMm: {
    type: 'number',
    unit: 'mm',
    within: [200, 1000],
    bands: [500, 700],
    group: 'size',
    label: { fr: 'Hauteur d’assise', ar: 'ارتفاع المقعد' },
    names: 'h assise, hauteur siège',
  },
  loadKg: {
    type: 'number',
    unit: 'kg',
    within: [1, 3000],
    group: 'use',
    label: { fr: 'Charge maximale', ar: 'الحمولة القصوى' },
    names:
      'charge, charge admissible, charge supportée, charge utile, poids supporté, capacité charge, حمولة',
  },
  dishwasherSafe: {
    type: 'flag',
    group: 'use',
    label: { fr: 'Va au lave-vaisselle', ar: 'يغسل في غسالة الأواني' },
    names:
      'lave-vaisselle, passe lave-vaisselle, compatible lave-vaisselle, lavable lave-vaisselle, résiste lave-vaisselle',
  },
  microwaveSafe: {
    type: 'flag',
    group: 'use',
    label: { fr: 'Va au micro-ondes', ar: 'يصلح للميكروويف' },
    names: 'micro-ondes, passe micro-ondes, compatible micro-ondes',
  },
  piecesPerPack: {
    type: 'count',
    nouns: 'pièce, pcs, قطعة, قطع',
    counted: ['pièce', 'pièces', 'القطع'],
    within: [1, 100_000],
    bands: [7, 13, 100, 1000],
    group: 'packing',
    label: { fr: 'Pièces par lot', ar: 'عدد القطع في العلبة' },
    names: `conditionnement, conditionnement vente, unité vente, vendu par, vendu en, vendu par lot, lot,
      quantité, unités, pcb, contenu carton, ${SO_MANY_A_PACK.join()}, كمية في العلبة, عبوة`,
    under: 'emballage, carton, boîte, paquet, présentation, contenu, format',
  },
  contentsL: {
    type: 'number',
    unit: 'L',
    within: [0.01, 1000],
    bands: [1, 5, 10, 20],
    group: 'packing',
    label: { fr: 'Contenu', ar: 'المحتوى' },
    names: CONTENTS,
  },
  contentsKg: {
    type: 'number',
    unit: 'kg',
    within: [0.001, 1000],
    group: 'packing',
    label: { fr: 'Contenu', ar: 'المحتوى' },
    names: CONTENTS,
  },
  use: {
    type: 'text',
    group: 'use',
    label: { fr: 'Usage', ar: 'الاستعمال' },
    names: 'utilisation, application, destination, استخدام',
  },
  dosage: {
    type: 'text',
    group: 'use',
    label: { fr: 'Dosage', ar: 'الجرعة' },
    names: 'dilution, dose, dosage recommandé, dosage conseillé',
  },
  foodSafe: {
    type: 'flag',
    group: 'use',
    label: { fr: 'Contact alimentaire', ar: 'صالح لملامسة الأغذية' },
    names:
      'apte contact alimentaire, agréé contact alimentaire, surfaces alimentaires, alimentaire',
  },
  makerReference: {
    type: 'text',
    group: 'build',
    label: { fr: 'Référence fabricant', ar: 'مرجع الصانع' },
    names:
      'référence, référence constructeur, référence origine, référence oem, référence pièce, code fabricant',
  },
  compatibleModels: {
    type: 'text',
    group: 'use',
    label: { fr: 'Modèles compatibles', ar: 'الطرازات المتوافقة' },
    names:
      'compatibilité, compatible, compatible avec, convient, pour modèles, adaptable sur, se monte sur, متوافق مع, توافق',
  },
  partOrigin: {
    type: 'choice',
    group: 'build',
    label: { fr: 'Origine de la pièce', ar: 'أصل القطعة' },
    help: {
      fr: 'Une pièce compatible est faite par un autre fabricant que celui de la machine.',
      ar: 'القطعة المتوافقة يصنعها مصنع آخر غير مصنع الآلة.',
    },
    under: 'type, origine, pièce, qualité',
    choices: [
      choice(
        'original',
        'Pièce d’origine',
        'قطعة أصلية',
        'origine, d’origine, original, oem, أصلي, أصلية',
      ),
      choice(
        'compatible',
        'Pièce compatible',
        'قطعة متوافقة',
        'compatible, adaptable, générique, متوافقة',
      ),
    ],
  },
} satisfies Record<string, Entry>;
