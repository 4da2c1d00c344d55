-- Up Migration

create table orders (
  id uuid primary key references operations,
  number int generated always as identity (start with 101) unique,
  ward_id uuid not null references wards,
  status text not null default 'draft' check (status in ('draft', 'submitted', 'approved', 'received', 'cancelled')),
  open boolean generated always as (status in ('draft', 'submitted', 'approved')) stored,
  revision int not null default 1,
  note text not null,
  created_by uuid not null references users,
  -- The creator, and everyone who has changed the lines.
  author_ids uuid[] not null check (created_by = any (author_ids)),
  approved_by uuid references users,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  constraint approver_is_no_author check (approved_by <> all (author_ids)),
  check (approved_by is not null or status not in ('approved', 'received'))
);
create index on orders (ward_id, number);
create index on orders (ward_id, open, number);
create index on orders (ward_id, status, number);

create table order_lines (
  order_id uuid not null references orders,
  item_id uuid not null references items,
  position int not null,
  qty int not null check (qty > 0),
  -- The sum of the ledger's rows for this order and item, corrections included.
  received_qty int not null default 0 check (received_qty >= 0),
  primary key (order_id, item_id)
);

create table order_events (
  n bigint generated always as identity,
  order_id uuid not null references orders,
  kind text not null check (
    kind in ('created', 'edited', 'submitted', 'sent_back', 'approved', 'received', 'corrected', 'cancelled', 'closed')
  ),
  user_id uuid not null references users,
  reason text,
  operation_id uuid references operations,
  created_at timestamptz not null,
  primary key (order_id, n)
);
create trigger append_only before update or delete or truncate on order_events
  for each statement execute function refuse_change();

create index on transactions (order_id, item_id) where order_id is not null;
