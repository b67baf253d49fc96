import { CAPACITY } from './cooking';
import { choice, code, type Entry } from './types';

const OUTPUT =
  'production, production max, production glace, production glace max, capacité production, capacité production glace';

export const COLD_ATTRIBUTES = {
  volumeL: {
    type: 'number',
    unit: 'L',
    within: [0.01, 60_000],
    bands: [0.15, 0.3, 1, 20, 150, 400, 700, 1200],
    group: 'performance',
    label: { fr: 'Volume', ar: 'السعة' },
    names:
      'volume net, volume net utile, volume intérieur net, volume utile, volume intérieur, volume intérieur utile, volume stockage, volume stockage utile, volume réfrigéré',
  },
  grossVolumeL: {
    type: 'number',
    unit: 'L',
    within: [1, 60_000],
    group: 'performance',
    label: { fr: 'Volume brut', ar: 'السعة الإجمالية' },
    help: {
      fr: 'Tout l’intérieur, aménagements compris. Le volume utile est plus petit.',
      ar: 'الحجم الداخلي كله بما فيه التجهيزات. السعة الصافية أصغر.',
    },
    names: 'volume intérieur brut',
  },
  ambient: {
    type: 'range',
    unit: 'C',
    ends: { min: 'minAmbientC', max: 'maxAmbientC' },
    within: [-20, 60],
    listed: true,
    group: 'cold',
    label: { fr: 'Température ambiante', ar: 'حرارة المحيط' },
    help: {
      fr: 'La chaleur du local que l’appareil supporte. Une cuisine dépasse 40 °C l’été à Marrakech.',
      ar: 'حرارة المكان التي يتحملها الجهاز. قد يتجاوز المطبخ 40 درجة صيفا في مراكش.',
    },
    names: `ambiance, température ambiante fonctionnement, température ambiante utilisation,
      température ambiante admissible, température extérieure, température local, température ambiante travail, température pièce, حرارة الغرفة`,
    under: 'classe climatique, température',
  },
  climateClass: {
    type: 'choice',
    group: 'cold',
    label: { fr: 'Classe climatique', ar: 'الفئة المناخية' },
    help: {
      fr: 'Le local où l’appareil tient sa température : 25 °C en classe 3, 30 °C en 4, 40 °C en 5, 43 °C en T.',
      ar: 'حرارة المكان التي يحافظ فيها الجهاز على برودته: 25 درجة للفئة 3، و30 للفئة 4، و40 للفئة 5، و43 للفئة T.',
    },
    names: 'classe clim',
    choices: ['3', '4', '5', '7', 'SN', 'N', 'ST', 'T'].map((name) => code(name)),
  },
  airflow: {
    type: 'choice',
    group: 'cold',
    label: { fr: 'Type de froid', ar: 'نظام التبريد' },
    help: {
      fr: 'Le froid ventilé revient plus vite après une ouverture. Le froid statique dessèche moins.',
      ar: 'التبريد المهوى يستعيد البرودة أسرع بعد فتح الباب. التبريد الساكن يجفف الأغذية أقل.',
    },
    names: 'réfrigération',
    under: 'refroidissement',
    choices: [
      choice('fan', 'Ventilé', 'مهوى'),
      choice('stirred', 'Statique brassé', 'ساكن بمروحة', 'brassé'),
      choice('static', 'Statique', 'ساكن'),
    ],
  },
  defrost: {
    type: 'choice',
    group: 'cold',
    label: { fr: 'Dégivrage', ar: 'إذابة الجليد' },
    choices: [
      choice('automatic', 'Automatique', 'تلقائية', 'auto'),
      choice('manual', 'Manuel', 'يدوية'),
    ],
  },
  doors: {
    type: 'count',
    nouns: 'porte, باب, أبواب',
    counted: ['porte', 'portes', 'الأبواب'],
    within: [0, 12],
    group: 'features',
    label: { fr: 'Portes', ar: 'عدد الأبواب' },
    under: CAPACITY,
  },
  refrigerant: {
    type: 'choice',
    group: 'cold',
    label: { fr: 'Fluide frigorigène', ar: 'غاز التبريد' },
    help: {
      fr: 'Le gaz du circuit de froid, à indiquer au frigoriste pour une recharge.',
      ar: 'غاز دارة التبريد. يحتاج التقني إلى معرفته عند إعادة الشحن.',
    },
    names:
      'réfrigérant, gaz réfrigérant, fluide, fluide réfrigérant, gaz frigorigène, gaz frigorifique, fréon, agent réfrigérant, agent frigorifique, liquide réfrigérant, liquide refroidissement',
    under: 'gaz',
    choices: ['290', '600a', '134a', '404A', '452A', '448A', '449A', '455A', '410A', '744'].map(
      (name) => code(`R${name}`, `R-${name}`),
    ),
  },
  coolingPowerW: {
    type: 'number',
    unit: 'W',
    within: [20, 100_000],
    group: 'cold',
    label: { fr: 'Puissance frigorifique', ar: 'قدرة التبريد' },
    help: {
      fr: 'Le froid produit, et non l’électricité consommée.',
      ar: 'البرودة التي ينتجها الجهاز، وليست الكهرباء التي يستهلكها.',
    },
    names:
      'puissance froid, puissance frigo, puissance réfrigération, puissance refroidissement, capacité frigorifique',
  },
  iceKgPerDay: {
    type: 'number',
    unit: 'kg',
    per: 'day',
    within: [3, 5000],
    bands: [25, 50, 100, 200],
    group: 'performance',
    label: { fr: 'Production de glace', ar: 'إنتاج الثلج' },
    names: `${OUTPUT}, capacité, capacité glace, طاقة إنتاجية, قدرة إنتاجية`,
  },
  binKg: {
    type: 'number',
    unit: 'kg',
    within: [0.5, 2000],
    bands: [10, 20, 50],
    group: 'performance',
    label: { fr: 'Réserve', ar: 'سعة التخزين' },
    names: `réserve glace, capacité réserve glace, bac stockage, bac glaçons, capacité bac stockage,
      capacité bac glaçons, bac réserve, bac, capacité bac, خزان, سعة الخزان`,
    under: `${OUTPUT}, capacité`,
  },
  iceType: {
    type: 'choice',
    group: 'performance',
    label: { fr: 'Type de glaçon', ar: 'نوع الثلج' },
    names: 'forme glaçon',
    choices: [
      choice('full', 'Glaçon plein', 'مكعب ممتلئ', 'plein, cube plein'),
      choice('hollow', 'Glaçon creux', 'مكعب مجوف', 'creux, cube creux'),
      choice('cube', 'Cubes', 'مكعبات'),
      choice('flake', 'Paillettes', 'رقائق', 'glace en paillettes, écaille, glace écaille'),
      choice('crushed', 'Glace pilée', 'ثلج مجروش', 'pilée'),
      choice('nugget', 'Grains', 'حبيبات', 'glace en grains, nugget, pépite'),
    ],
  },
  condenser: {
    type: 'choice',
    group: 'cold',
    label: { fr: 'Condensation', ar: 'تبريد المكثف' },
    help: {
      fr: 'À air, l’appareil demande un local aéré. À eau, il supporte mieux la chaleur mais consomme de l’eau.',
      ar: 'التبريد بالهواء يتطلب مكانا مهوى. التبريد بالماء يتحمل الحرارة أكثر لكنه يستهلك الماء.',
    },
    names: 'condenseur, refroidissement, refroidissement condenseur, تبريد',
    choices: [
      choice('air', 'À air', 'بالهواء', 'air, par air'),
      choice('water', 'À eau', 'بالماء', 'eau, par eau'),
    ],
  },
} satisfies Record<string, Entry>;
