import { View } from '@react-pdf/renderer';
import { inLanguage, isolateLtr, spellDate, type Language } from '@tajhiz/rules';
import {
  explainCheck,
  judgeFit,
  layOutSheet,
  type Facts,
  type FamilyId,
  type Premises,
  type SpecLine,
  type SpecPair,
  type Verdict,
} from '@tajhiz/specs';
import type { ReactNode } from 'react';
import { Across, Heading, INKS, renderPaper, RULED, Words } from '../pdf/paper';

export interface DescribedProduct {
  name: string;
  nameAr: string | null;
  brand: string;
  model: string;
  family: FamilyId | null;
  specs: SpecPair[];
}

const WORDS = {
  fr: {
    kind: 'Fiche technique',
    notStated: 'Non communiqué',
    calculated: 'Valeur calculée d’après la puissance',
    premises: 'Compatibilité avec le local',
    verdicts: { fits: 'Convient', misfit: 'Ne convient pas', not_stated: 'À vérifier' },
    footer: (day: string) =>
      `Données du fournisseur au ${day}. À confirmer par l’installateur avant les travaux.`,
  },
  ar: {
    kind: 'البطاقة التقنية',
    notStated: 'غير مذكور',
    calculated: 'قيمة محسوبة من القدرة',
    premises: 'التوافق مع المحل',
    verdicts: { fits: 'مناسب', misfit: 'غير مناسب', not_stated: 'يلزم التحقق' },
    footer: (day: string) => `معطيات المورد بتاريخ ${day}. يجب أن يؤكدها التقني قبل الأشغال.`,
  },
};

const TONES = {
  fits: 'success',
  misfit: 'danger',
  not_stated: 'neutral',
} as const satisfies Record<Verdict, string>;

const LABEL = { width: 200 };
const VALUE = { width: 295 };

function Line({ line, language }: { line: SpecLine; language: Language }): ReactNode {
  const { label, value, remark, calculated, isFigure } = line;
  const words = WORDS[language];
  return (
    <Across style={RULED}>
      <Words ink={INKS.inkSoft} style={LABEL}>
        {label}
      </Words>
      <View style={VALUE}>
        {value === null ? (
          <Words ink={INKS.inkFaint}>{words.notStated}</Words>
        ) : (
          <Words voice={isFigure ? 'figure' : 'strong'}>{value}</Words>
        )}
        {remark ? <Words voice="small">{remark}</Words> : null}
        {calculated ? <Words voice="small">{words.calculated}</Words> : null}
      </View>
    </Across>
  );
}

interface FitProps {
  facts: Facts;
  family: FamilyId | null;
  premises: Premises;
  language: Language;
}

function FitChecks({ facts, family, premises, language }: FitProps): ReactNode {
  const fit = judgeFit(facts, family, premises);
  if (!fit) return null;
  return (
    <>
      <Heading>{WORDS[language].premises}</Heading>
      {fit.checks.map((check) => (
        <Across key={check.subject} style={RULED}>
          <Words voice="strong" ink={INKS.tones[TONES[check.verdict]].ink} style={LABEL}>
            {WORDS[language].verdicts[check.verdict]}
          </Words>
          <Words style={VALUE}>{explainCheck(check, facts, premises, language)}</Words>
        </Across>
      ))}
    </>
  );
}

export function renderDataSheet(
  product: DescribedProduct,
  premises: Premises,
  language: Language,
  issuedAt: Date,
): Promise<Uint8Array> {
  const { brand, model, family, specs } = product;
  const { facts, sections } = layOutSheet(specs, family, language);
  const name = inLanguage(language, product.name, product.nameAr);
  const maker = [brand, model].filter(Boolean).join(' · ');
  const { kind, footer } = WORDS[language];
  const content = (
    <>
      <Words voice="code">{maker}</Words>
      <Words voice="title">{name}</Words>
      <FitChecks facts={facts} family={family} premises={premises} language={language} />
      {sections.flatMap(({ id, title, lines }) => [
        <Heading key={id}>{title}</Heading>,
        ...lines.map((line) => <Line key={`${id} ${line.id}`} line={line} language={language} />),
      ])}
    </>
  );
  return renderPaper({
    language,
    kind,
    title: name,
    footer: `${isolateLtr(maker)} · ${footer(spellDate(issuedAt, language, 'day'))}`,
    issuedAt,
    content,
  });
}
