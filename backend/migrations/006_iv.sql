-- Up Migration

create table iv_preparations (
  id uuid primary key references operations,
  n bigint generated always as identity,
  ward_id uuid not null references wards,
  patient_id uuid not null references patients,
  base_lot_id uuid not null references stock_lots,
  label_code text not null unique,
  prepared_by uuid not null references users,
  prepared_at timestamptz not null,
  expires_at timestamptz not null,
  status text not null default 'prepared' check (status in ('prepared', 'running', 'completed', 'discarded')),
  started_at timestamptz,
  stopped_at timestamptz,
  -- A bag goes with a patient who is moved, so another ward may be the one to stop it.
  stopped_ward_id uuid references wards,
  ended_at timestamptz,
  -- What was left in a restricted bag when it was stopped.
  rest text check (rest in ('due', 'none', 'wasted')),
  -- Its registration was reversed: the bag was never made.
  cancelled boolean not null default false,
  check (expires_at > prepared_at),
  check (stopped_at >= started_at),
  check ((started_at is not null) = (status in ('running', 'completed'))),
  check ((ended_at is not null) = (status in ('completed', 'discarded')))
);
create index on iv_preparations (ward_id, n);
create index on iv_preparations (ward_id, ended_at, n) where ended_at is not null;
create index on iv_preparations (ward_id) where ended_at is null or rest = 'due';
create index on iv_preparations (patient_id) where ended_at is null;

-- Position 0 is the base. `dose` and `unit` are what the label says, and `amount` is the same
-- in the terms of the dispense's account. A linked ingredient was dispensed before the bag was made.
create table iv_ingredients (
  iv_id uuid not null references iv_preparations,
  position int not null,
  item_id uuid not null references items,
  stock_lot_id uuid not null references stock_lots,
  dispense_id uuid not null,
  linked boolean not null,
  restricted boolean not null,
  quantity int not null check (quantity > 0),
  amount numeric not null check (amount > 0),
  dose numeric,
  unit text,
  primary key (iv_id, position)
);
create index on iv_ingredients (stock_lot_id);
create index on iv_ingredients (dispense_id);
create trigger append_only before update or delete or truncate on iv_ingredients
  for each statement execute function refuse_change();

-- A bag's timeline. A blocked start is no operation, so `attempt` is what keeps its retry from being logged twice.
create table iv_events (
  n bigint generated always as identity primary key,
  iv_id uuid not null references iv_preparations,
  kind text not null check (
    kind in ('registered', 'blocked', 'started', 'stopped', 'wasted', 'discarded', 'restored', 'cancelled')
  ),
  user_id uuid not null references users,
  witness_id uuid references users check (witness_id <> user_id),
  details jsonb not null,
  attempt bytea unique,
  occurred_at timestamptz not null,
  created_at timestamptz not null
);
create index on iv_events (iv_id, n);
create unique index on iv_events (iv_id, kind) where kind in ('started', 'stopped');
create trigger append_only before update or delete or truncate on iv_events
  for each statement execute function refuse_change();

-- Who set and lifted lots.held, and why.
create table lot_holds (
  id uuid primary key references operations,
  n bigint generated always as identity unique,
  lot_id uuid not null references lots,
  reason text not null,
  placed_by uuid not null references users,
  placed_at timestamptz not null,
  lift_reason text,
  lifted_by uuid references users,
  lifted_at timestamptz
);
create unique index on lot_holds (lot_id) where lifted_at is null;
create trigger append_only before delete or truncate on lot_holds
  for each statement execute function refuse_change();
