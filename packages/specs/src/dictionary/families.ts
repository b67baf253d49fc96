import type { Language } from '@tajhiz/rules';
import type { AttributeId } from './attributes';
import type { Wording } from './types';

/** One attribute, or several of which any will do. */
type KeySlot = AttributeId | readonly [AttributeId, ...AttributeId[]];

export interface Family {
  label: Wording;
  /** Shown first, and said to be missing when the supplier left them out. */
  key: readonly KeySlot[];
  /** The order of its other rows. Attributes that it does not list come after these. */
  rest: readonly AttributeId[];
  /** What a list card says, as far as it has room. */
  card: readonly AttributeId[];
  /** What can stop it from being installed. */
  needs?: 'power' | 'door';
  soldByContents?: boolean;
}

const SIZE = ['widthMm', 'lengthMm', 'depthMm', 'heightMm', 'netWeightKg'] as const;

function powered(label: Wording, key: readonly KeySlot[], rest: readonly AttributeId[]): Family {
  return {
    label,
    needs: 'power',
    key: [
      ...key,
      'energy',
      'gasType',
      'gasPowerW',
      'supplyV',
      'phases',
      ['electricPowerW', 'motorPowerW'],
      ['widthMm', 'diameterMm'],
    ],
    rest: [...rest, 'currentA', 'plug', ...SIZE, 'waterInlet', 'drain', 'material'],
    card: [
      ...key.slice(0, 2).flat(),
      'gasType',
      'gasPowerW',
      'supplyV',
      'phases',
      'electricPowerW',
    ],
  };
}

const FAMILIES = {
  oven: powered(
    { fr: 'Four', ar: 'فرن' },
    ['levels', 'trayFormat'],
    ['temperature', 'steam', 'selfCleaning', 'coreProbe'],
  ),
  pizza_oven: powered(
    { fr: 'Four à pizza', ar: 'فرن البيتزا' },
    ['pizzas', 'temperature'],
    ['innerSize'],
  ),
  range: powered({ fr: 'Fourneau', ar: 'موقد' }, ['burners'], ['base']),
  fryer: powered(
    { fr: 'Friteuse', ar: 'مقلاة' },
    ['tanks', ['tankL', 'volumeL']],
    ['kgPerHour', 'drainTap'],
  ),
  fridge: powered(
    { fr: 'Réfrigérateur ou congélateur', ar: 'ثلاجة أو مجمد' },
    [['volumeL', 'grossVolumeL'], 'temperature', 'ambient'],
    ['climateClass', 'airflow', 'defrost', 'refrigerant', 'doors', 'kwhPerDay'],
  ),
  ice_maker: powered(
    { fr: 'Machine à glaçons', ar: 'آلة الثلج' },
    ['iceKgPerDay', 'iceType', 'binKg'],
    ['condenser'],
  ),
  espresso_machine: powered(
    { fr: 'Machine à café', ar: 'آلة القهوة' },
    ['groups', 'brewing', 'boilerL'],
    ['steamWands', 'waterSupply'],
  ),
  grinder: powered(
    { fr: 'Moulin à café', ar: 'مطحنة القهوة' },
    ['burrMm', 'dosing'],
    ['gramsPerSecond', 'hopperKg', 'burrShape'],
  ),
  dishwasher: powered(
    { fr: 'Lave-vaisselle', ar: 'غسالة الأواني' },
    ['washerType', 'racksPerHour', 'rackSize', 'clearanceMm'],
    ['litresPerCycle', 'drainPump'],
  ),
  dough_mixer: powered(
    { fr: 'Pétrin', ar: 'عجانة' },
    [['tankL', 'volumeL'], 'doughKg', 'flourKg'],
    ['speeds'],
  ),
  equipment: powered({ fr: 'Autre appareil', ar: 'جهاز آخر' }, [], []),
  furniture: {
    label: { fr: 'Mobilier', ar: 'أثاث' },
    needs: 'door',
    key: ['placement', ['frame', 'material'], 'stackable'],
    rest: [...SIZE, 'seatHeightMm', 'loadKg'],
    card: ['placement', 'frame', 'material', 'stackable'],
  },
  fixture: {
    label: { fr: 'Table inox, plonge ou parasol', ar: 'طاولة إينوكس أو حوض أو مظلة' },
    needs: 'door',
    key: ['placement', ['frame', 'material']],
    rest: ['tanks', ...SIZE, 'diameterMm', 'loadKg'],
    card: ['widthMm', 'diameterMm', 'frame', 'material', 'placement'],
  },
  tableware: {
    label: { fr: 'Vaisselle', ar: 'أواني المائدة' },
    key: [['diameterMm', 'volumeL', 'lengthMm'], 'material', 'piecesPerPack'],
    rest: ['dishwasherSafe', 'microwaveSafe'],
    card: ['diameterMm', 'volumeL', 'material', 'piecesPerPack'],
  },
  hygiene: {
    label: { fr: 'Hygiène et consommables', ar: 'النظافة والمستهلكات' },
    soldByContents: true,
    key: ['use', ['contentsL', 'contentsKg', 'volumeL'], 'piecesPerPack'],
    rest: ['dosage', 'foodSafe', 'material'],
    card: ['contentsL', 'contentsKg', 'volumeL', 'piecesPerPack', 'use'],
  },
  disposable: {
    label: { fr: 'Jetable vendu à la pièce', ar: 'مستهلكات تباع بالقطعة' },
    key: ['use', 'piecesPerPack'],
    rest: ['volumeL', 'foodSafe', 'material'],
    card: ['volumeL', 'piecesPerPack', 'use'],
  },
  spare_part: {
    label: { fr: 'Pièce détachée', ar: 'قطعة غيار' },
    key: ['makerReference', 'partOrigin', 'compatibleModels'],
    rest: [],
    card: ['partOrigin', 'compatibleModels'],
  },
} satisfies Record<string, Family>;

export type FamilyId = keyof typeof FAMILIES;
export const FAMILY_IDS = Object.keys(FAMILIES) as [FamilyId, ...FamilyId[]];

const NO_FAMILY: Family = {
  label: { fr: 'Sans famille', ar: 'بدون عائلة' },
  key: [],
  rest: [],
  card: ['tanks', 'volumeL', 'widthMm', 'diameterMm', 'material', 'piecesPerPack'],
};

/** A family that a newer server knows and this build does not is treated as none. */
export function familyOf(id: FamilyId | null): Family {
  return (id && FAMILIES[id]) || NO_FAMILY;
}

export function familyLabel(id: FamilyId | null, language: Language): string {
  return familyOf(id).label[language];
}
