-- Only migrations run as the owner. Each kind of work has a role with the grants that it needs.
--   tajhiz_guest   every connection's default: reads the public catalog
--   tajhiz_member  a signed-in user's request, under row-level security
--   tajhiz_signin  credentials, sessions and emailed codes
--   tajhiz_office  the back office and the import
--   tajhiz_jobs    queued and recurring work
do $$
declare
  role_name text;
begin
  foreach role_name in array
    array['tajhiz_guest', 'tajhiz_member', 'tajhiz_signin', 'tajhiz_office', 'tajhiz_jobs']
  loop
    -- Roles belong to the whole cluster, so another database may have made them, even just now.
    begin
      if not exists (select from pg_roles where rolname = role_name) then
        execute format('create role %I nologin', role_name);
      end if;
      if not pg_has_role(current_user, role_name, case
        when current_setting('server_version_num')::int >= 160000 then 'set' else 'member' end) then
        execute format('grant %I to current_user', role_name);
      end if;
      if not pg_has_role(role_name, 'tajhiz_guest', 'member') then
        execute format('grant tajhiz_guest to %I', role_name);
      end if;
    exception when duplicate_object or unique_violation then null;
    end;
  end loop;
end $$;

grant usage on schema public to tajhiz_guest;

-- A local setting reads '' after its transaction ends, not null.
create function acting_user() returns uuid language sql stable
return nullif(current_setting('tajhiz.user_id', true), '')::uuid;

-- Any transaction may queue a job. Only the workers read one, because mail jobs hold personal data.
grant usage on schema pgboss to tajhiz_member, tajhiz_signin, tajhiz_office, tajhiz_jobs;
grant select on pgboss.queue to tajhiz_member, tajhiz_signin, tajhiz_office;
grant insert, select (id) on pgboss.job to tajhiz_member, tajhiz_signin, tajhiz_office;
grant select, insert, update, delete on all tables in schema pgboss to tajhiz_jobs;

-- Facts about this installation, such as whether the demo filled it.
create table installation (
  key text primary key,
  value text not null
);
grant select on installation to tajhiz_guest;
grant insert, update on installation to tajhiz_office, tajhiz_jobs;
