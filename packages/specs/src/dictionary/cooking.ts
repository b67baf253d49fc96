import { choice, code, type Entry } from './types';
import { NO } from './words';

export const CAPACITY = `capacité, capacité utile, capacité max, capacité chargement, capacité cuisson,
  capacité four, capacité stockage, configuration, composition, équipement`;
const TRAYS = 'niveau, plaque, grille, bac, plateau, étage, glissière';

export const COOKING_ATTRIBUTES = {
  levels: {
    type: 'count',
    nouns: 'niveau, niv, étage, مستوى, مستويات, طابق, طوابق, صينية, صواني, رفوف',
    counted: ['niveau', 'niveaux', 'المستويات'],
    within: [1, 60],
    group: 'performance',
    label: { fr: 'Niveaux', ar: 'عدد المستويات' },
    names: 'niveaux cuisson, capacité niveaux, glissières',
    under: CAPACITY,
  },
  trayFormat: {
    type: 'choice',
    group: 'performance',
    label: { fr: 'Format des bacs', ar: 'مقاس الصواني' },
    help: {
      fr: 'GN est la taille normalisée des bacs : GN 1/1 mesure 530 × 325 mm. 600×400 est la plaque de pâtisserie.',
      ar: 'GN هو المقاس الموحد للصواني: GN 1/1 يساوي 530 على 325 مم. أما \u2066600×400\u2069 فهو صينية الحلويات.',
    },
    names:
      'format plaques, format grilles, format gn, format plateaux, format niveaux, dimensions plaques, dimensions grilles, dimensions bacs, gn, gastronorme',
    under: `${CAPACITY}, ${TRAYS}, format, capacité gn, capacité plaques, capacité bacs, capacité grilles, capacité niveaux, مستويات, صواني`,
    choices: [
      ...['2/3', '1/1', '2/1', '1/2', '1/3', '1/4', '1/6'].map((size) =>
        code(`GN ${size}`, `${size} gn, gastronorme ${size}, gastro ${size}, gn-${size}`),
      ),
      code(
        '600×400',
        '400×600, 600×400 mm, 400×600 mm, 60×40, 40×60, 60×40 cm, 40×60 cm, 600 mm×400 mm, 600/400',
      ),
    ],
  },
  steam: {
    type: 'choice',
    group: 'features',
    label: { fr: 'Vapeur', ar: 'البخار' },
    help: {
      fr: 'L’injection vaporise l’eau sur la turbine. La chaudière donne une vapeur plus dense et régulière.',
      ar: 'الحقن يرش الماء على المروحة. الغلاية تعطي بخارا أكثف وأكثر انتظاما.',
    },
    names: 'production vapeur, génération vapeur, système vapeur, humidification',
    choices: [
      choice(
        'injection',
        'Par injection',
        'بالحقن',
        'injection, injection directe, par injection directe, directe, حقن',
      ),
      choice(
        'boiler',
        'Par chaudière',
        'بغلاية',
        'chaudière, générateur, par générateur, générateur de vapeur, boiler, غلاية',
      ),
      choice('none', 'Sans vapeur', 'بدون بخار', NO),
    ],
  },
  temperature: {
    type: 'range',
    unit: 'C',
    ends: { min: 'minTemperatureC', max: 'maxTemperatureC' },
    within: [-90, 700],
    // Makers also use these words for the room that an appliance works in.
    mistakable: { under: 'fonctionnement, utilisation, service, التشغيل', max: [30, 45] },
    bands: [-10, 15, 100, 270, 350],
    group: 'performance',
    label: { fr: 'Température', ar: 'درجة الحرارة' },
    names: `température fonctionnement, température travail, température service, température utilisation,
      température intérieure, température cuisson, température conservation, température réglable,
      température positive, température négative, température four, réglage température, régulation température,
      température consigne, thermostat, réglage, régulation, température thermostat, température régulée, régime température, حرارة التشغيل`,
  },
  selfCleaning: {
    type: 'flag',
    group: 'features',
    label: { fr: 'Lavage automatique', ar: 'تنظيف تلقائي' },
    names:
      'nettoyage automatique, autonettoyant, auto nettoyant, autonettoyage, autolavage, تنظيف ذاتي',
  },
  coreProbe: {
    type: 'flag',
    group: 'features',
    label: { fr: 'Sonde à cœur', ar: 'مسبار الحرارة' },
    help: {
      fr: 'Une aiguille qui mesure la température au centre de l’aliment.',
      ar: 'إبرة تقيس الحرارة في قلب الطعام.',
    },
    names: 'sonde, sonde cuisson, sonde température à cœur',
  },
  controls: {
    type: 'text',
    group: 'features',
    label: { fr: 'Commande', ar: 'التحكم' },
    names: 'panneau commande',
  },
  burners: {
    type: 'count',
    nouns: 'feu, brûleur, foyer, شعلة, شعلات, موقد, مواقد, عيون',
    counted: ['feu', 'feux', 'الشعلات'],
    within: [1, 16],
    group: 'performance',
    label: { fr: 'Feux', ar: 'عدد الشعلات' },
    names: 'feux vifs, zones cuisson',
    under: CAPACITY,
  },
  base: {
    type: 'choice',
    group: 'features',
    label: { fr: 'Soubassement', ar: 'القاعدة' },
    names: 'base, support, dessous',
    choices: [
      choice('oven', 'Sur four', 'فوق فرن', 'four'),
      choice('cupboard', 'Sur placard', 'فوق خزانة', 'placard, armoire'),
      choice('open', 'Baie libre', 'قاعدة مفتوحة', 'ouvert, baie ouverte, placard ouvert'),
      choice('countertop', 'À poser', 'فوق الطاولة', 'top'),
    ],
  },
  tanks: {
    type: 'count',
    nouns: 'cuve, bac, حوض, أحواض',
    counted: ['bac', 'bacs', 'الأحواض'],
    within: [1, 8],
    group: 'performance',
    label: { fr: 'Bacs', ar: 'عدد الأحواض' },
    under: CAPACITY,
  },
  tankL: {
    type: 'number',
    unit: 'L',
    times: { count: 'tanks', upTo: 60 },
    within: [1, 500],
    bands: [8, 12, 20, 40, 60],
    group: 'performance',
    label: { fr: 'Volume par cuve', ar: 'سعة الحوض' },
    names:
      'cuve, bac, bol, volume cuve, volume bac, volume bol, volume par bac, litres par cuve, litres par bac, volume huile par cuve, سعة الوعاء',
    under: CAPACITY,
  },
  kgPerHour: {
    type: 'number',
    unit: 'kg',
    per: 'hour',
    within: [0.5, 2000],
    group: 'performance',
    label: { fr: 'Rendement', ar: 'المردود' },
    names: 'production frites, capacité production',
    under: CAPACITY,
  },
  drainTap: {
    type: 'flag',
    group: 'features',
    label: { fr: 'Robinet de vidange', ar: 'صنبور التفريغ' },
    names: 'vanne vidange, robinet',
  },
  flourKg: {
    type: 'number',
    unit: 'kg',
    within: [0.3, 300],
    bands: [8, 15, 25, 50],
    group: 'performance',
    label: { fr: 'Capacité en farine', ar: 'سعة الدقيق' },
    names: 'farine, charge farine, دقيق, طحين',
    under: `${CAPACITY}, capacité cuve`,
  },
  doughKg: {
    type: 'number',
    unit: 'kg',
    within: [0.5, 500],
    bands: [12, 25, 40, 80],
    group: 'performance',
    label: { fr: 'Capacité en pâte', ar: 'سعة العجين' },
    names: 'pâte, charge pâte, capacité pétrissage, عجين',
    under: `${CAPACITY}, capacité cuve`,
  },
  speeds: {
    type: 'count',
    nouns: 'vitesse, سرعة, سرعات',
    counted: ['vitesse', 'vitesses', 'السرعات'],
    within: [1, 20],
    group: 'features',
    label: { fr: 'Vitesses', ar: 'عدد السرعات' },
    under: `${CAPACITY}, moteur`,
  },
} satisfies Record<string, Entry>;
