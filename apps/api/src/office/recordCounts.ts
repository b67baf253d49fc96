/** The totals that triggers keep in `record_counts`, so that no list counts a large table. */
import { MINUTE_MS, type OrderStatus } from '@tajhiz/rules';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { RecurringJob } from '../jobs/job';

type Counted =
  | { kind: 'products'; state: boolean }
  | { kind: 'offers'; state: boolean; vendorId?: string | Expression<string> }
  | { kind: 'orders'; state?: OrderStatus };

export function countOf(counted: Counted): RawBuilder<number> {
  const conditions = [
    sql`kind = ${counted.kind}`,
    counted.state !== undefined && sql`state = ${String(counted.state)}`,
    counted.kind === 'offers' && counted.vendorId && sql`vendor_id = ${counted.vendorId}`,
  ];
  return sql`(
    select coalesce(sum(records), 0) from record_counts
    where ${sql.join(conditions.filter(Boolean), sql` and `)})`;
}

export const recordCountFolding: RecurringJob = {
  name: 'record-count-folding',
  everyMs: MINUTE_MS,
  async run({ db }) {
    await db.asJobs((tx) =>
      sql`
        with folded as (
          delete from record_counts
          where (select pg_try_advisory_xact_lock(hashtext('record counts')))
            and exists (select from record_counts group by kind, state, vendor_id having count(*) > 1)
          returning *)
        insert into record_counts
        select kind, state, vendor_id, sum(records) from folded group by 1, 2, 3`.execute(tx),
    );
  },
};
