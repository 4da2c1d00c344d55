-- Up Migration

alter table audit_events add column topic text generated always as (
  case
    when action like '%.exported' then 'exports'
    when subject_type = 'import' then 'imports'
    when subject_type = 'session' then 'sign_ins'
    when subject_type = 'user' then 'people'
    when subject_type in ('item', 'lot') then 'items'
    when subject_type in ('patient', 'iv') then 'patients'
    else 'wards'
  end) stored;
create index on audit_events (topic, n);
create index on audit_events (actor_id, n);

create index on users (deletion_requested_at) where deletion_requested_at is not null;
