-- Up Migration

-- A count's second person, on the spot or later, is on the signature that shares its id.
create table counts (
  id uuid primary key references operations,
  n bigint generated always as identity,
  ward_id uuid not null references wards,
  unit_id uuid not null references units,
  user_id uuid not null references users,
  handover boolean not null,
  created_at timestamptz not null
);
create index on counts (ward_id, n);
create index on counts (unit_id, n);
create index on counts (unit_id, n) where handover;
create trigger append_only before update or delete or truncate on counts
  for each statement execute function refuse_change();

create table count_lines (
  count_id uuid not null references counts,
  compartment_id uuid not null references compartments,
  ward_id uuid not null,
  item_id uuid not null references items,
  position int not null,
  counted_at timestamptz not null,
  -- The seq of the compartment's ledger row that this line follows, or 0.
  after_seq int not null,
  expected int not null,
  counted int not null check (counted >= 0),
  -- What the line raised: counted less expected, less what other discrepancies already stood for.
  difference int not null,
  primary key (count_id, compartment_id)
);
create index on count_lines (compartment_id, counted_at);
create index on count_lines (compartment_id, item_id, after_seq);
-- Without this the planner takes the two columns for independent, and expects one row where there are thousands.
create statistics count_lines_item (dependencies) on compartment_id, item_id from count_lines;
create trigger append_only before update or delete or truncate on count_lines
  for each statement execute function refuse_change();

create table photos (
  id uuid primary key default gen_random_uuid(),
  ward_id uuid not null references wards,
  user_id uuid not null references users,
  jpeg bytea not null,
  created_at timestamptz not null
);
create index on photos (user_id, created_at);

create table discrepancy_notes (
  id uuid primary key references operations,
  n bigint generated always as identity,
  discrepancy_id uuid not null references discrepancies,
  user_id uuid not null references users,
  note text not null,
  photo_path text,
  created_at timestamptz not null
);
create index on discrepancy_notes (discrepancy_id, n);
create trigger append_only before update or delete or truncate on discrepancy_notes
  for each statement execute function refuse_change();

create index on discrepancies (compartment_id, observed_at);
create index on discrepancies (compartment_id, resolved_at) where status = 'resolved';
create index on discrepancies (ward_id, resolved_at, n) where status = 'resolved';
create trigger append_only before delete or truncate on discrepancies
  for each statement execute function refuse_change();
create trigger resolved_once before update on discrepancies for each row
  when (old.status = 'resolved' or new.difference <> old.difference) execute function refuse_change();

create index transactions_by_time on transactions (compartment_id, occurred_at);
-- The counts at a restricted access that agreed with the books.
create index on transactions (compartment_id, created_at) where counted = balance - delta and not late;
