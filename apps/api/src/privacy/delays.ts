import { DAY_MS, MINUTE_MS, type Language } from '@tajhiz/rules';
import { LONGEST_WAIT_MS } from '../accounts/attempts';
import { IDLE_LIMIT_MS } from '../accounts/sessions';
import { BACKUPS_KEPT_MS } from '../backup/keptBackups';
import { GRACE_MS, PROMISED_WITHIN_MS, REMINDER_LEAD_MS } from '../erasure/timeline';

export type Delays = Record<
  'grace' | 'reminder' | 'backups' | 'promise' | 'idleSession' | 'wait',
  string
>;

const UNIT_MS = { day: DAY_MS, minute: MINUTE_MS };

/** The delays that the server applies, in words, so that the public pages cannot promise others. */
export function delaysIn(language: Language): Delays {
  const inUnits = (unit: keyof typeof UNIT_MS): ((milliseconds: number) => string) => {
    const spelling = new Intl.NumberFormat(`${language}-MA`, {
      style: 'unit',
      unit,
      unitDisplay: 'long',
    });
    return (milliseconds) => spelling.format(milliseconds / UNIT_MS[unit]);
  };
  const days = inUnits('day');
  return {
    grace: days(GRACE_MS),
    reminder: days(REMINDER_LEAD_MS),
    backups: days(BACKUPS_KEPT_MS),
    promise: days(PROMISED_WITHIN_MS),
    idleSession: days(IDLE_LIMIT_MS),
    wait: inUnits('minute')(LONGEST_WAIT_MS),
  };
}
