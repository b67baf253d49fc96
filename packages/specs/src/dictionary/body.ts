import { choice, type Entry, type NumberAttribute } from './types';

export const SIZE_LABELS = `dimensions, dimensions extérieures, dimensions ext, dimensions externes,
  dimensions nettes, dimensions globales, dimensions sans emballage, format, أبعاد خارجية`;

const MATERIALS = [
  choice(
    'stainless',
    'Inox',
    'إينوكس',
    'acier inox, acier inoxydable, tout inox, inoxydable, stainless steel, فولاذ مقاوم للصدأ, ستانلس ستيل',
  ),
  choice('steel', 'Acier', 'فولاذ', 'tôle'),
  choice('aluminium', 'Aluminium', 'ألومنيوم', 'alu, fonte d’aluminium, ألمنيوم'),
  choice('iron', 'Fonte', 'حديد الزهر'),
  choice('wrought_iron', 'Fer forgé', 'حديد مطروق'),
  choice('brass', 'Laiton', 'نحاس أصفر'),
  choice('copper', 'Cuivre', 'نحاس'),
  choice('wood', 'Bois', 'خشب'),
  choice('plastic', 'Plastique', 'بلاستيك'),
  choice('polypropylene', 'Polypropylène', 'بولي بروبيلين', 'pp'),
  choice('polycarbonate', 'Polycarbonate', 'بولي كربونات'),
  choice('melamine', 'Mélamine', 'ميلامين'),
  choice('silicone', 'Silicone', 'سيليكون'),
  choice('porcelain', 'Porcelaine', 'بورسلين'),
  choice('stoneware', 'Grès', 'خزف حجري'),
  choice('ceramic', 'Céramique', 'خزف', 'سيراميك'),
  choice('clay', 'Terre cuite', 'فخار'),
  choice('glass', 'Verre', 'زجاج'),
  choice('nitrile', 'Nitrile', 'نتريل'),
  choice('vinyl', 'Vinyle', 'فينيل'),
  choice('paper', 'Papier', 'ورق'),
  choice('cardboard', 'Carton', 'ورق مقوى'),
];

function side(fr: string, ar: string): Entry<NumberAttribute> {
  return {
    type: 'number',
    unit: 'mm',
    within: [10, 12_000],
    group: 'size',
    label: { fr, ar },
    names: `${fr} extérieure, ${fr} ext, ${fr} externe, ${fr} nette, ${ar} خارجي`,
  };
}

export const BODY_ATTRIBUTES = {
  widthMm: { ...side('Largeur', 'العرض'), mark: 'L', bands: [400, 600, 800, 1000, 1400, 1800] },
  lengthMm: side('Longueur', 'الطول'),
  depthMm: { ...side('Profondeur', 'العمق'), bands: [500, 600, 700, 800, 900] },
  heightMm: { ...side('Hauteur', 'الارتفاع'), bands: [500, 850, 1200, 2000] },
  diameterMm: { ...side('Diamètre', 'القطر'), mark: 'Ø', bands: [100, 160, 220, 280, 400] },
  innerSize: {
    type: 'text',
    group: 'size',
    label: { fr: 'Dimensions intérieures', ar: 'الأبعاد الداخلية' },
  },
  netWeightKg: {
    type: 'number',
    unit: 'kg',
    within: [0.001, 5000],
    group: 'size',
    label: { fr: 'Poids net', ar: 'الوزن الصافي' },
    names: 'poids, poids à vide, poids net à vide, poids sans emballage, poids hors emballage',
  },
  grossWeightKg: {
    type: 'number',
    unit: 'kg',
    within: [0.001, 5000],
    group: 'packing',
    label: { fr: 'Poids emballé', ar: 'الوزن مع التغليف' },
    names: 'poids brut, poids avec emballage, poids brut emballé',
  },
  packedSize: {
    type: 'text',
    group: 'packing',
    label: { fr: 'Dimensions emballé', ar: 'أبعاد التغليف' },
    names: 'dimensions avec emballage, dimensions brutes, dimensions carton',
  },
  material: {
    type: 'choice',
    many: 'together',
    group: 'build',
    label: { fr: 'Matériau', ar: 'المادة' },
    names: 'construction, carrosserie, matériau construction, corps, مادة الصنع',
    choices: MATERIALS,
  },
  frame: {
    type: 'choice',
    many: 'together',
    group: 'build',
    label: { fr: 'Structure', ar: 'الهيكل' },
    names: 'châssis, armature, piètement, cadre, matériau structure',
    choices: MATERIALS,
  },
  mounting: {
    type: 'choice',
    group: 'build',
    label: { fr: 'Installation', ar: 'طريقة التركيب' },
    names: 'pose',
    choices: [
      choice('countertop', 'À poser', 'فوق الطاولة', 'de table, sur table, de comptoir'),
      choice('legs', 'Sur pieds', 'على قوائم'),
      choice('cabinet', 'Sur coffre', 'فوق خزانة'),
      choice('floor', 'Au sol', 'على الأرض'),
      choice('wall', 'Murale', 'على الحائط'),
      choice('built_in', 'Encastrable', 'مدمج'),
    ],
  },
  colour: { type: 'text', group: 'build', label: { fr: 'Couleur', ar: 'اللون' }, names: 'coloris' },
  noiseDb: {
    type: 'number',
    unit: 'dB',
    within: [20, 120],
    group: 'use',
    label: { fr: 'Niveau sonore', ar: 'مستوى الضجيج' },
    names: 'bruit, niveau bruit',
  },
} satisfies Record<string, Entry>;
