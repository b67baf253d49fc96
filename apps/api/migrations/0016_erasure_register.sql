-- A record opens with the request, and is closed by the erasure or by a cancellation.
alter table erasure_records
  alter completed_on drop not null,
  add cancelled_on date,
  add check (completed_on is null or cancelled_on is null);
insert into erasure_records (requested_on)
select (deletion_requested_at at time zone 'UTC')::date from users where erase_at is not null;

create policy leaving on erasure_records to tajhiz_signin using (true);
grant select, insert (requested_on), update (cancelled_on) on erasure_records to tajhiz_signin;
grant select, update (completed_on) on erasure_records to tajhiz_jobs;

-- Nobody answers for a vendor from the moment that its last user asks to leave.
grant update (unattended) on vendors to tajhiz_signin;
update vendors set unattended = true
where id in (select vendor_id from users group by vendor_id having every(erase_at is not null));

-- Erasure keeps only the day of the cancellations that it makes.
grant update (at) on order_events to tajhiz_jobs;
