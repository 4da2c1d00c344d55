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

-- The rows of opening stock that a ward has taken in, as their file named them. A unit, compartment or lot
-- can be renamed afterwards, and the same file must still add nothing.
create table imported_stock (
  ward_id uuid not null,
  item_id uuid not null,
  place text not null,
  lot_key text not null,
  compartment_id uuid not null,
  transaction_id uuid,
  primary key (ward_id, item_id, place, lot_key)
);

-- Here so that any instance can say how far an import has come.
create unlogged table import_progress (
  id uuid primary key,
  user_id uuid not null,
  done int not null,
  total int not null
);
