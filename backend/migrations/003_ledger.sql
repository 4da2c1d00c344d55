-- Up Migration

-- One row for each request that was carried out; its id is the request's client_id.
-- A row with no fingerprint is an id that its device gave up on, and can no longer be used.
create table operations (
  id uuid primary key,
  user_id uuid not null,
  ward_id uuid,
  fingerprint bytea,
  created_at timestamptz not null
);
create trigger append_only before update or delete or truncate on operations
  for each statement execute function refuse_change();

create table transactions (
  n bigint generated always as identity,
  occurred_at timestamptz not null,
  created_at timestamptz not null,
  id uuid primary key,
  client_id uuid not null,
  ward_id uuid not null,
  compartment_id uuid not null,
  item_id uuid not null,
  stock_lot_id uuid not null,
  user_id uuid not null references users,
  witness_id uuid references users,
  patient_id uuid references patients,
  -- Shared by a dispense and every return, waste and reversal recorded against it.
  dispense_id uuid,
  reverses_id uuid references transactions,
  iv_id uuid,
  order_id uuid,
  discrepancy_id uuid,
  seq int not null,
  quantity int not null check (quantity > 0),
  delta int not null,
  balance int not null check (balance >= 0),
  counted int,
  restricted boolean not null,
  not_given boolean not null,
  late boolean not null,
  queued boolean not null,
  type text not null check (
    type in ('dispense', 'return', 'waste', 'restock', 'receive', 'count_adjust', 'transfer', 'reversal')
  ),
  dose numeric,
  reason text,
  hash bytea not null,
  unique (compartment_id, seq),
  foreign key (stock_lot_id, compartment_id) references stock_lots (id, compartment_id),
  constraint witness_is_another_person check (witness_id <> user_id)
);
create index on transactions (client_id);
create index on transactions (ward_id, n);
create index on transactions (stock_lot_id);
create index on transactions (patient_id, n) where patient_id is not null;
create index on transactions (dispense_id) where dispense_id is not null;
create unique index on transactions (reverses_id) where reverses_id is not null;
create trigger append_only before update or delete or truncate on transactions
  for each statement execute function refuse_change();

-- An index of the restricted dispenses whose rows do not yet add up. The ledger keeps it current.
create table open_doses (
  dispense_id uuid primary key,
  ward_id uuid not null references wards,
  compartment_id uuid not null references compartments,
  item_id uuid not null,
  open_dose numeric not null check (open_dose > 0),
  occurred_at timestamptz not null
);
create index on open_doses (ward_id, occurred_at);

create table discrepancies (
  id uuid primary key default gen_random_uuid(),
  n bigint generated always as identity,
  ward_id uuid not null references wards,
  compartment_id uuid references compartments,
  item_id uuid references items,
  kind text not null check (
    kind in (
      'count', 'access_count', 'skipped_lot', 'refused_entry', 'late_entry', 'disputed', 'disowned', 'report', 'reopened'
    )
  ),
  difference int not null,
  -- What resolving would still apply: the difference, less what other records have since accounted for.
  outstanding int not null,
  expected int,
  counted int,
  count_id uuid,
  operation_id uuid references operations,
  stock_lot_id uuid references stock_lots,
  report text,
  details jsonb not null default '{}',
  raised_by uuid not null references users,
  -- When the shelf was seen or the stock moved, which can be long before the server heard.
  observed_at timestamptz not null,
  created_at timestamptz not null,
  status text not null default 'open' check (status in ('open', 'resolved')),
  note text,
  photo_path text,
  adjusted boolean,
  resolution_id uuid references operations,
  resolved_by uuid references users,
  witness_id uuid references users,
  resolved_at timestamptz
);
create index on discrepancies (ward_id, status, n);
create index on discrepancies (compartment_id) where status = 'open';
create index on discrepancies (stock_lot_id) where status = 'open' and kind = 'skipped_lot';
create index on discrepancies (operation_id) where operation_id is not null;

-- A statement is the list of lines that a witness reads: ids and amounts, never a person's name.
create table witness_requests (
  id uuid primary key default gen_random_uuid(),
  ward_id uuid references wards,
  requester_id uuid not null references users,
  witness_id uuid not null references users check (witness_id <> requester_id),
  fingerprint bytea not null,
  statement jsonb not null,
  status text not null default 'pending' check (status in ('pending', 'approved', 'declined', 'withdrawn', 'spent')),
  note text,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index on witness_requests (witness_id, expires_at);

-- One for each witnessed operation, and for each that still awaits a countersignature.
create table signatures (
  id uuid primary key references operations,
  n bigint generated always as identity,
  ward_id uuid references wards,
  requester_id uuid not null references users,
  witness_id uuid references users check (witness_id <> requester_id),
  method text not null check (method in ('pin', 'request', 'countersignature')),
  status text not null check (status in ('awaiting', 'signed', 'disputed', 'void')),
  statement jsonb not null,
  created_at timestamptz not null,
  answered_at timestamptz,
  disowned_at timestamptz
);
create index on signatures (ward_id, n) where status = 'awaiting';
create index on signatures (witness_id, answered_at, n) where status = 'signed';
create trigger append_only before delete or truncate on signatures
  for each statement execute function refuse_change();
create trigger answered_once before update on signatures for each row
  when (
    (new.statement, new.requester_id) is distinct from (old.statement, old.requester_id)
    or old.disowned_at is not null
    or (old.status <> 'awaiting'
      and (new.status, new.witness_id, new.answered_at) is distinct from (old.status, old.witness_id, old.answered_at))
  )
  execute function refuse_change();
