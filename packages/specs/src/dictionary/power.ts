import { choice, type Entry } from './types';
import { NO } from './words';

const POWER = `puissance, puissance raccordement, puissance installée, puissance connectée, puissance max,
  puissance alimentation, consommation`;
const SUPPLY = `alimentation, alimentation électrique, raccordement, raccordement électrique, tension,
  tension alimentation, tension électrique, tension secteur, tension service, tension fonctionnement,
  tension raccordement, électricité, secteur, réseau, réseau électrique, courant, courant électrique, énergie,
  source énergie, source alimentation, données électriques, caractéristiques électriques, power supply,
  تيار, تيار كهربائي, طاقة, مصدر الطاقة`;
const ELECTRICAL = `${SUPPLY}, ${POWER}, puissance électrique, fréquence, phase, intensité`;

export const POWER_ATTRIBUTES = {
  energy: {
    type: 'choice',
    many: 'together',
    group: 'energy',
    label: { fr: 'Énergie', ar: 'مصدر الطاقة' },
    names: 'source énergie, chauffage, mode chauffage, chauffe, combustible, fonctionnement, طاقة',
    under: `${SUPPLY}, gaz`,
    choices: [
      choice('electric', 'Électrique', 'كهرباء', 'électricité, élec, induction, كهربائي, كهربائية'),
      choice('gas', 'Gaz', 'غاز', 'butane, propane, gpl, بوتان, بوطان, بروبان'),
      choice('wood', 'Bois ou charbon', 'حطب أو فحم', 'bois, charbon, charbon de bois, حطب, فحم'),
    ],
  },
  supplyV: {
    type: 'number',
    unit: 'V',
    within: [5, 690],
    nominal: [
      [220, 240, 230],
      [380, 415, 400],
    ],
    group: 'energy',
    onlyWith: 'electric',
    label: { fr: 'Alimentation', ar: 'التغذية الكهربائية' },
    help: {
      fr: '220 à 240 V : le courant ordinaire. 380 à 415 V : le triphasé, qui demande un compteur adapté.',
      ar: 'من 220 إلى 240 فولط هو التيار العادي. من 380 إلى 415 فولط هو ثلاثي الطور، ويتطلب عدادا خاصا.',
    },
    names: 'tension',
    under: ELECTRICAL,
  },
  phases: {
    type: 'choice',
    follows: 'supplyV',
    group: 'energy',
    onlyWith: 'electric',
    label: { fr: 'Phases', ar: 'الأطوار' },
    help: {
      fr: 'Le monophasé est le courant ordinaire. Le triphasé demande un compteur à quatre fils.',
      ar: 'أحادي الطور هو التيار العادي. ثلاثي الطور يتطلب عدادا بأربعة أسلاك.',
    },
    names: 'phase, ph, طور',
    under: ELECTRICAL,
    choices: [
      {
        ...choice(
          1,
          'Monophasé',
          'أحادي الطور',
          'monoph, mono phase, single phase, 1 phase, 1 ph, 1 p, 1 n, 1 nac, 1~, 1/n, أحادي, أحادية الطور, طور واحد, 1 طور, 1 فاز, مونوفازي',
        ),
        short: { fr: 'mono', ar: 'أحادي' },
      },
      {
        ...choice(
          3,
          'Triphasé',
          'ثلاثي الطور',
          'triph, tri phase, three phase, tétra, tétraphasé, 3 phase, 3 ph, 3 p, 3 n, 3 nac, 3 ac, 3~, 3+n, 3/n, iii, ثلاثي, ثلاثية الطور, ثلاثي الأطوار, ثلاثة أطوار, 3 أطوار, 3 فاز, تريفازي',
        ),
        short: { fr: 'tri', ar: 'ثلاثي' },
      },
    ],
  },
  neutral: {
    type: 'flag',
    group: 'energy',
    label: { fr: 'Neutre requis', ar: 'يتطلب سلكا محايدا' },
  },
  frequencyHz: {
    type: 'number',
    unit: 'Hz',
    within: [50, 60],
    group: 'energy',
    label: { fr: 'Fréquence', ar: 'التردد' },
    names: 'fréquence électrique, fréquence réseau, fréquence alimentation',
    under: ELECTRICAL,
  },
  electricPowerW: {
    type: 'number',
    unit: 'W',
    within: [10, 200_000],
    bands: [500, 1500, 3500, 7000, 12_000, 20_000],
    group: 'energy',
    onlyWith: 'electric',
    label: { fr: 'Puissance électrique', ar: 'القدرة الكهربائية' },
    names: `puissance absorbée, puissance électrique absorbée, puissance consommée, puissance électrique max,
      puissance électrique installée, puissance électrique raccordement, puissance absorbée max,
      consommation électrique, alimentation électrique, raccordement électrique, électricité, p électrique,
      طاقة كهربائية, قدرة مستهلكة`,
    unlessFuel: `${POWER}, ${SUPPLY}, استهلاك الطاقة`,
    under: `${POWER}, ${SUPPLY}`,
  },
  currentA: {
    type: 'number',
    unit: 'A',
    within: [0.1, 200],
    group: 'energy',
    label: { fr: 'Intensité', ar: 'شدة التيار' },
    help: {
      fr: 'Le courant que tire l’appareil, à comparer aux ampères de votre disjoncteur.',
      ar: 'التيار الذي يسحبه الجهاز. قارنه بأمبير القاطع الكهربائي عندك.',
    },
    names:
      'intensité max, intensité absorbée, intensité électrique, intensité courant, courant absorbé, courant max',
    under: ELECTRICAL,
  },
  motorPowerW: {
    type: 'number',
    unit: 'W',
    within: [10, 50_000],
    group: 'energy',
    label: { fr: 'Puissance du moteur', ar: 'قدرة المحرك' },
    names: 'moteur, محرك',
    under: POWER,
  },
  plug: {
    type: 'choice',
    group: 'energy',
    label: { fr: 'Branchement', ar: 'طريقة التوصيل' },
    names: 'prise, fiche, câblage, prise électrique, قابس',
    under: SUPPLY,
    choices: [
      choice(
        'plug',
        'Sur prise',
        'بقابس',
        'prise, fiche, avec prise, avec fiche, prise fournie, fiche fournie, prêt à brancher',
      ),
      choice(
        'wired',
        'À câbler',
        'توصيل مباشر',
        'câblage, câblage fixe, câblage direct, bornier, raccordement fixe, raccordement direct, sans prise, sans fiche',
      ),
    ],
  },
  gasType: {
    type: 'choice',
    many: 'either',
    group: 'energy',
    onlyWith: 'gas',
    label: { fr: 'Type de gaz', ar: 'نوع الغاز' },
    help: {
      fr: 'Le butane est le gaz en bouteille le plus courant. Changer de gaz demande d’autres injecteurs.',
      ar: 'البوتان هو غاز القنينات الأكثر شيوعا. تغيير الغاز يتطلب حاقنات أخرى.',
    },
    names:
      'gaz compatible, alimentation gaz, raccordement gaz, réglage gaz, nature gaz, gaz utilisé',
    under: `${SUPPLY}, combustible, chauffage`,
    choices: [
      choice(
        'butane',
        'Butane',
        'بوتان',
        'gaz butane, g30, gpl, lpg, gaz gpl, بوطان, غاز البوتان, بوطا',
      ),
      choice('propane', 'Propane', 'بروبان', 'gaz propane, g31, gpl, lpg, gaz gpl, غاز البروبان'),
      choice(
        'natural',
        'Gaz naturel',
        'غاز طبيعي',
        'naturel, gaz de ville, g20, g25, gn, méthane, طبيعي',
      ),
    ],
  },
  gasPowerW: {
    type: 'number',
    unit: 'W',
    within: [300, 300_000],
    bands: [10_000, 20_000, 30_000, 45_000],
    group: 'energy',
    onlyWith: 'gas',
    label: { fr: 'Puissance gaz', ar: 'قدرة الغاز' },
    names: `gaz, puissance thermique gaz, puissance calorifique gaz, débit calorifique, débit calorifique gaz,
      puissance gaz installée, puissance gaz max, puissance raccordement gaz, alimentation gaz,
      raccordement gaz, puissance butane, puissance propane, puissance gaz butane, puissance gaz naturel`,
    under: `${POWER}, ${SUPPLY}`,
  },
  kwhPerDay: {
    type: 'number',
    unit: 'kWh',
    per: 'day',
    within: [0.05, 500],
    group: 'energy',
    label: { fr: 'Consommation', ar: 'الاستهلاك' },
    names:
      'consommation électrique, consommation énergie, consommation énergétique, استهلاك الطاقة',
  },
  waterInlet: {
    type: 'text',
    group: 'water',
    label: { fr: 'Arrivée d’eau', ar: 'مدخل الماء' },
    names: 'raccordement eau, entrée eau, alimentation eau',
  },
  drain: {
    type: 'text',
    group: 'water',
    label: { fr: 'Évacuation', ar: 'التصريف' },
    names: 'vidange, évacuation eau, raccordement vidange, écoulement',
  },
  waterSupply: {
    type: 'choice',
    many: 'either',
    group: 'water',
    label: { fr: 'Alimentation en eau', ar: 'التزويد بالماء' },
    names: 'eau, remplissage, remplissage eau',
    choices: [
      choice(
        'mains',
        'Réseau',
        'من الشبكة',
        'réseau d’eau, sur réseau, eau courante, raccordement au réseau, raccordement réseau',
      ),
      choice('tank', 'Réservoir', 'خزان', 'manuel'),
      choice('none', 'Aucune', 'لا يحتاج', NO),
    ],
  },
} satisfies Record<string, Entry>;
