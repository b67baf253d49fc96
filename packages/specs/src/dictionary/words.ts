/** The vocabulary that belongs to no attribute. */

/** Each line is one idea: its words can replace each other in any label. */
export const SYNONYMS = [
  'dimension, dim, dims, dimens, encombrement, taille, mesure, mensuration, gabarit, cote, size, أبعاد, مقاس, مقاسات, قياس, قياسات',
  'largeur, larg, large, width, عرض',
  'longueur, long, length, طول',
  'profondeur, prof, depth, عمق',
  'hauteur, haut, ht, height, ارتفاع, علو',
  'diamètre, diam, dia, ø, diameter, قطر',
  'poids, pds, masse, weight, وزن',
  'net, nette, صافي, صافية',
  'utile, utilisable, مفيد, مفيدة, فعلي, فعلية',
  'brut, gross, إجمالي, إجمالية, خام, قائم',
  'emballage, emballé, emb, colis, palette, expédition, packaging, تغليف, طرد',
  'intérieur, int, interne, chambre, داخلي, داخلية',
  'volume, vol, capacité, cap, capac, contenance, litrage, capacity, سعة, حجم',
  'puissance, puiss, puis, power, wattage, قدرة, قوة, استطاعة',
  'électrique, élec, électr, élect, électricité, electric, electrical, كهربائي, كهربائية, كهرباء',
  'gaz, gas, غاز, غازية',
  'tension, voltage, volt, جهد, توتر, فولطية, فولتية',
  'alimentation, alim, supply, تغذية',
  'raccordement, branchement, connexion, racc, raccord, توصيل, ربط',
  'intensité, ampérage, current, شدة',
  'fréquence, fréq, frequency, تردد',
  'température, temp, t, حرارة',
  'ambiante, ambiance, amb, ambient, environnement, محيط, محيطة',
  'max, maxi, maximum, maximal, jusqu, jusque, قصوى, أقصى, حتى',
  'min, mini, minimum, minimal, دنيا, أدنى',
  'production, prod, rendement, débit, productivité, cadence, إنتاج, إنتاجية, مردود',
  'consommation, conso, استهلاك',
  'réserve, stockage, تخزين, مخزون',
  'glace, glaçon, ice, ثلج',
  'matériau, matière, matériel, material, مادة, خامة',
  'conditionnement, cond, condit, cdt, colisage, packing, تعبئة',
  'référence, réf, مرجع',
  'automatique, auto, أوتوماتيكي, تلقائي',
  'quantité, qté, كمية',
];

/** They join other words and say nothing themselves. */
export const SMALL_WORDS =
  'de, du, des, d, la, le, les, l, en, a, au, aux, un, une, et, sur, pour, entre, of, from, من, في, و, إلى, بين, ل, ب';

/** They leave a label's meaning as it is. */
export const IDLE_IN_LABELS = `nombre, nb, nbr, nbre, no, n, type, total, nominal, plage, gamme, produit,
  appareil, machine, article, unitaire, réglable, tout, approx, approximatif, environ, requis, standard, range,
  عدد, نوع, درجة, درجات, نطاق, مجال, مدى, جهاز, منتج, آلة, كلي, كلية, اسمي, اسمية`;

/** They leave a value true, and are kept beside it as a remark. */
export const REMARKS = `environ, env, approx, approximativement, ca, total, nominal, réglable, ajustable, ac,
  standard, seulement, installé, ventilé, statique, positif, négatif, حوالي, تقريبا`;

/** Beside one of these, a value may not be the product's own. */
export const HEDGES = `option, optionnel, optionnelle, sans, non, pas, sauf, hors, ni, selon, demande, par, chaque,
  chacun, chacune, possible, commutable, convertible, transformable, disponible, version, kit, aspect, effet,
  imitation, façon, disjoncteur, fusible, protection, éclairage, lampe, adaptateur, transformateur, allumage,
  démarrage, pointe, recommandé, conseillé, prévoir,
  اختياري, بدون, دون, غير, ليس, لكل, حسب`;

/** Even after a comma, one of these changes what the figure before it measures. */
export const QUALIFIERS =
  'brut, net, utile, emballage, intérieur, gaz, électrique, frigorifique, ambiante, carton, plié, replié, ouvert, largeur, longueur, profondeur, hauteur';

/** Trays that come with an oven are fewer than it holds. */
export const SUPPLIED = 'fourni, inclus, incluse, livré, offert, équipement, dotation';

/** A label that is only a unit, such as "Watts", stands for what the unit measures. */
export const MEASURED_BY: Record<string, string> = {
  power: 'puissance',
  voltage: 'tension',
  current: 'intensité',
  frequency: 'fréquence',
};

/** What suppliers put in a cell that they have nothing for. */
export const BLANKS =
  'nc, n/c, n.c, na, n/a, nd, n/d, non communiqué, non précisé, non renseigné, غير محدد';

export const YES =
  'oui, yes, inclus, incluse, fourni, intégré, de série, avec, présent, vrai, نعم, متوفر';
export const NO = 'non, no, sans, aucun, aucune, absent, faux, لا, بدون';

export const NUMBER_WORDS = 'deux, trois, quatre, cinq, six, sept, huit, neuf, dix';

/** What holds several pieces. */
export const PACKS =
  'carton, colis, lot, paquet, pqt, pack, boîte, bte, sachet, caisse, set, jeu, manchon, ctn, box, علبة, علب, كرتون, كرتونة, صندوق, حزمة, رزمة, طقم';
/** What holds a liquid or a powder. */
export const VESSELS =
  'bidon, flacon, bouteille, seau, sac, pot, fût, spray, pulvérisateur, jerrican, tube, قنينة, قارورة, عبوة, كيس, سطل';
/** After a number, one of these shows that it does not count pieces. */
export const NOT_PIECES = 'douzaine, dizaine, centaine, cent, mille, millier, k, jour, mois, an';
export const PIECES = 'pièce, pc, pcs, pce, unité, u, قطعة, قطع, وحدة, وحدات, حبة';
