/** Says a fit in words, with the figures on both sides. */
import type { Language } from '@tajhiz/rules';
import { attributeOf } from './dictionary/attributes';
import type { ChoiceAttribute, Facts, Wording } from './dictionary/types';
import { DOOR_MARGIN_MM, FOREIGN_SUPPLY, type Fit, type FitCheck, type Premises } from './fit';
import { inOwnOrder, spellChoices, spellNumber, spellValue } from './wording';

interface Said {
  /** For a stamp on a card. */
  brief: Wording;
  full: Wording;
}

function said(briefFr: string, briefAr: string, fr: string, ar: string): Said {
  return { brief: { fr: briefFr, ar: briefAr }, full: { fr, ar } };
}

function supplySaid({ need, limit }: FitCheck): Said {
  const name = (phases: number): Wording =>
    phases === 3 ? { fr: 'triphasé', ar: 'ثلاثي الطور' } : { fr: 'monophasé', ar: 'أحادي الطور' };
  if (need === null) {
    return said(
      'Phases non indiquées',
      'الأطوار غير مذكورة',
      'La fiche ne dit pas s’il est monophasé ou triphasé.',
      'لا تذكر البطاقة هل هو أحادي الطور أم ثلاثي.',
    );
  }
  if (need === FOREIGN_SUPPLY) {
    return said(
      'Courant incompatible',
      'تيار غير متوافق',
      'Il demande un courant autre que celui du réseau marocain.',
      'يتطلب تيارا غير تيار الشبكة المغربية.',
    );
  }
  const [needed, present] = [name(need), name(limit)];
  return said(
    'Triphasé requis',
    'يتطلب ثلاثي الطور',
    `Appareil ${needed.fr}, local en ${present.fr}.`,
    `الجهاز ${needed.ar}، والمحل ${present.ar}.`,
  );
}

function amperesSaid(
  { need, limit }: FitCheck,
  facts: Facts,
  measure: (value: number, unit: string) => string,
): Said {
  if (need === null) {
    return said(
      'Intensité non indiquée',
      'شدة التيار غير مذكورة',
      'La fiche ne permet pas de connaître l’intensité.',
      'لا تسمح البطاقة بمعرفة شدة التيار.',
    );
  }
  const isStated = typeof facts.currentA === 'number';
  const [needed, present] = [
    measure(isStated ? Number(facts.currentA) : need, 'A'),
    measure(limit, 'A'),
  ];
  return said(
    `${needed} requis, ${present} sur place`,
    `يتطلب ${needed} والمتوفر ${present}`,
    `${needed} ${isStated ? 'requis' : 'calculés'}, pour ${present} sur place.`,
    `يتطلب ${needed}${isStated ? '' : ' (قيمة محسوبة)'}، والمتوفر ${present}.`,
  );
}

function gasSaid({ need }: FitCheck, facts: Facts, { gas }: Premises): Said {
  if (need === null)
    return said(
      'Gaz non indiqué',
      'الغاز غير مذكور',
      'La fiche ne dit pas quel gaz il lui faut.',
      'لا تذكر البطاقة الغاز الذي يحتاجه.',
    );
  if (gas === 'none')
    return said(
      'Gaz requis',
      'يتطلب الغاز',
      'Il fonctionne au gaz, et le local n’en a pas.',
      'يعمل بالغاز، والمحل لا يتوفر عليه.',
    );
  const attribute = attributeOf('gasType') as ChoiceAttribute;
  const needed = (language: Language): string =>
    spellValue(attribute, facts, language)?.toLowerCase() ?? '';
  const present = (language: Language): string =>
    spellChoices(attribute, [gas ?? ''], language).toLowerCase();
  return said(
    'Autre gaz requis',
    'يتطلب غازا آخر',
    `Prévu pour ${needed('fr')}, local au ${present('fr')}.`,
    `يعمل بـ: ${needed('ar')}. غاز المحل: ${present('ar')}.`,
  );
}

function sizeSaid(
  { subject, need, limit }: FitCheck,
  measure: (value: number, unit: string) => string,
): Said {
  if (need === null) {
    return subject === 'door'
      ? said(
          'Dimensions non indiquées',
          'الأبعاد غير مذكورة',
          'La fiche ne donne pas clairement sa largeur et sa profondeur.',
          'لا تذكر البطاقة عرضه وعمقه بوضوح.',
        )
      : said(
          'Hauteur non indiquée',
          'الارتفاع غير مذكور',
          'La fiche ne donne pas sa hauteur.',
          'لا تذكر البطاقة ارتفاعه.',
        );
  }
  const [needed, present] = [measure(need, 'mm'), measure(limit, 'mm')];
  if (subject === 'height') {
    return said(
      'Hauteur à vérifier',
      'تحقق من الارتفاع',
      `${needed} de haut, pour ${present} sous une porte courante.`,
      `ارتفاعه ${needed}، وارتفاع الباب المعتاد ${present}.`,
    );
  }
  const [side, margin] = [measure(need - DOOR_MARGIN_MM, 'mm'), measure(DOOR_MARGIN_MM, 'mm')];
  return said(
    `Porte de ${needed} requise`,
    `يتطلب بابا بعرض ${needed}`,
    `${side} et ${margin} de jeu, pour une porte de ${present}.`,
    `${side} مع هامش ${margin}، وعرض الباب ${present}.`,
  );
}

function sayCheck(check: FitCheck, facts: Facts, premises: Premises, language: Language): Said {
  const measure = (value: number, unit: string): string =>
    inOwnOrder(`${spellNumber(value)}\u00a0${unit}`, language);
  switch (check.subject) {
    case 'supply':
      return supplySaid(check);
    case 'amperes':
      return amperesSaid(check, facts, measure);
    case 'gas':
      return gasSaid(check, facts, premises);
    default:
      return sizeSaid(check, measure);
  }
}

/** "23 A calculés, pour 16 A sur place." */
export function explainCheck(
  check: FitCheck,
  facts: Facts,
  premises: Premises,
  language: Language,
): string {
  return sayCheck(check, facts, premises, language).full[language];
}

/** The first thing in the way, in a few words, or null when it fits. */
export function fitStamp(
  fit: Fit,
  facts: Facts,
  premises: Premises,
  language: Language,
): string | null {
  const check = fit.checks.find(({ verdict }) => verdict === fit.verdict && verdict !== 'fits');
  return check ? sayCheck(check, facts, premises, language).brief[language] : null;
}
