-- Up Migration

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% on % is refused: the record is append-only', tg_op, tg_table_name;
end $$;

create table wards (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  time_zone text not null,
  created_at timestamptz not null
);

create table users (
  id uuid primary key default gen_random_uuid(),
  name text,
  email text constraint users_email_key unique,
  role text not null check (role in ('nurse', 'pharmacist', 'admin')),
  ward_ids uuid[] not null default '{}',
  -- An entry queued on a ward that its author has since left must still reach that ward.
  past_ward_ids uuid[] not null default '{}',
  active boolean not null default true,
  pin_hash text,
  pin_set_at timestamptz,
  search_text text not null default '',
  created_at timestamptz not null,
  last_signed_in_at timestamptz,
  deletion_requested_at timestamptz,
  erased_at timestamptz,
  check (erased_at is not null or (name is not null and email is not null))
);
create index on users using gin (ward_ids);
create index on users (search_text, id);
create index on users (id) where role = 'admin';

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  created_at timestamptz not null,
  locked_at timestamptz,
  ended_at timestamptz
);
create index on sessions (user_id, ended_at);

-- The asker is the nurse who wants a witness, or the session in which owners type their own PIN.
create table pin_misses (
  owner_id uuid not null references users,
  asker_id uuid not null,
  misses int not null,
  blocked_until timestamptz,
  primary key (owner_id, asker_id)
);

-- Things that one person must be told. Like the audit log, it holds ids and never names.
create table notices (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  kind text not null,
  by_user_id uuid references users,
  subject_id uuid,
  created_at timestamptz not null,
  seen_at timestamptz
);
create index on notices (user_id) where seen_at is null;

create table audit_events (
  n bigint generated always as identity primary key,
  action text not null,
  actor_id uuid references users,
  subject_type text,
  subject_id uuid,
  details jsonb not null default '{}',
  created_at timestamptz not null
);
create index on audit_events (subject_id, n);
create trigger append_only before update or delete or truncate on audit_events
  for each statement execute function refuse_change();

-- The audit events that a ward's own members see in its activity.
create table ward_events (
  ward_id uuid not null references wards,
  event_n bigint not null references audit_events,
  primary key (ward_id, event_n)
);
create trigger append_only before update or delete or truncate on ward_events
  for each statement execute function refuse_change();
