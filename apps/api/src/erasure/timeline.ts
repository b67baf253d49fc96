import { DAY_MS, HOUR_MS } from '@tajhiz/rules';

/** Leaves room for a failed job and a week of backups inside the promised delay. */
export const GRACE_MS = 21 * DAY_MS;
export const PROMISED_WITHIN_MS = 30 * DAY_MS;
export const REMINDER_LEAD_MS = 3 * DAY_MS;
export const LATE_AFTER_MS = HOUR_MS;
/** A backup does not know of later cancellations, so their authors get this long to cancel again. */
export const REPRIEVE_MS = 48 * HOUR_MS;
