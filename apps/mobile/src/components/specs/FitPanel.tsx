import type { ProductSummary } from '@tajhiz/contract';
import { dependsOnPremises, explainCheck, fitStamp, judgeFit, type Verdict } from '@tajhiz/specs';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Column,
  Icon,
  MenuGroup,
  MenuRow,
  Row,
  StatusSeal,
  Text,
  type Glyph,
} from '@/components/ui';
import { useLanguage } from '@/stores/preferences';
import { RADIUS, SPACE, usePalette } from '@/theme';
import { describePremises, useSite, VERDICT_TONES } from './site';

const MARKS: Record<Verdict, Glyph> = { fits: Check, misfit: X, not_stated: CircleQuestionMark };

type Checked = { product: Pick<ProductSummary, 'facts' | 'family'> };

/** The verdict in a few words. `brief` leaves out the name of the premises. */
export function FitSeal({
  product: { facts, family },
  brief,
}: Checked & { brief?: boolean }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const site = useSite();
  const fit = site && judgeFit(facts, family, site.premises);
  if (!fit) return null;
  const fits = brief ? t('specs.fit.verdict.fits') : t('specs.fit.title.fits', { name: site.name });
  return (
    <StatusSeal
      tone={VERDICT_TONES[fit.verdict]}
      label={fitStamp(fit, facts, site.premises, language) ?? fits}
    />
  );
}

/** Each check with its figures, or the invitation to describe the premises. */
export function FitPanel({ product: { facts, family } }: Checked): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { tones } = usePalette();
  const site = useSite();
  const fit = site && judgeFit(facts, family, site.premises);
  if (!dependsOnPremises(facts, family)) return null;
  if (!fit) {
    return (
      <MenuGroup>
        <MenuRow
          icon={PlugZap}
          label={t('specs.fit.invite')}
          detail={t('specs.fit.inviteDetail')}
          onPress={() => describePremises()}
        />
      </MenuGroup>
    );
  }

  const tone = VERDICT_TONES[fit.verdict];
  // What decides comes first. The buyer gave no door height, so an ordinary one goes unsaid.
  const checks = fit.checks
    .filter(({ subject, verdict }) => subject !== 'height' || verdict !== 'fits')
    .sort((a, b) => Number(b.verdict === fit.verdict) - Number(a.verdict === fit.verdict));
  return (
    <Column testID="fit" gap="xs" style={[styles.panel, { backgroundColor: tones[tone].fill }]}>
      <Text role="heading" aria-level={2} voice="strong" ink={tone}>
        {t(`specs.fit.title.${fit.verdict}`, { name: site.name })}
      </Text>
      {checks.map((check) => {
        const explanation = explainCheck(check, facts, site.premises, language);
        return (
          <Row
            key={check.subject}
            accessible
            role="group"
            aria-label={`${t(`specs.fit.verdict.${check.verdict}`)}. ${explanation}`}
          >
            <Icon icon={MARKS[check.verdict]} size={16} ink={VERDICT_TONES[check.verdict]} />
            <Text fill voice="caption" ink={check.verdict === 'fits' ? 'soft' : 'main'}>
              {explanation}
            </Text>
          </Row>
        );
      })}
      <Button kind="link" label={t('specs.fit.edit')} onPress={() => describePremises()} />
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, borderRadius: RADIUS.card },
});
