-- Up Migration

create table items (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  form text not null default '',
  strength text not null default '',
  kind text not null check (kind in ('medicine', 'consumable', 'iv_base', 'iv_additive')),
  restricted boolean not null,
  unit text not null,
  dose_per_unit numeric check (dose_per_unit > 0),
  dose_unit text,
  code text,
  unit_cost numeric check (unit_cost >= 0),
  active boolean not null default true,
  search_text text not null,
  check ((dose_per_unit is null) = (dose_unit is null))
);
create index on items (search_text, id);

create table barcodes (
  id uuid primary key default gen_random_uuid(),
  n bigint generated always as identity,
  item_id uuid not null references items,
  barcode text not null,
  key text not null constraint barcodes_key unique,
  pack_size int not null default 1 check (pack_size > 0)
);
create index on barcodes (item_id, n);

create table units (
  id uuid primary key default gen_random_uuid(),
  ward_id uuid not null references wards,
  name text not null,
  type text not null check (type in ('drug_cabinet', 'electronic_cabinet', 'med_cart', 'consumables')),
  archived boolean not null default false
);
create index on units (ward_id);

-- seq, balance and head are those of the compartment's last ledger row. Its row lock orders them.
create table compartments (
  id uuid primary key default gen_random_uuid(),
  unit_id uuid not null references units,
  ward_id uuid not null references wards,
  label text not null,
  item_id uuid not null references items,
  par_level int not null check (par_level >= 0),
  max_level int not null,
  archived boolean not null default false,
  seq int not null default 0,
  balance int not null default 0 check (balance >= 0),
  head bytea not null default '',
  unlocked_until timestamptz,
  constraint compartments_levels check (max_level >= par_level)
) with (fillfactor = 70);
create unique index compartments_label_key on compartments (unit_id, lower(label)) where not archived;
create index on compartments (ward_id);
create index on compartments (item_id);

-- Expiry and holds belong to the item's lot, wherever it is stocked, so a restock cannot escape a recall.
create table lots (
  id uuid primary key default gen_random_uuid(),
  item_id uuid not null references items,
  lot text,
  key text not null,
  expiry date,
  held boolean not null default false,
  unique (key, item_id)
);
create index on lots (item_id);

create table stock_lots (
  id uuid primary key default gen_random_uuid(),
  compartment_id uuid not null references compartments,
  ward_id uuid not null,
  lot_id uuid not null references lots,
  quantity int not null default 0 check (quantity >= 0),
  -- Indexed in place of quantity, so that a dispense does not have to touch an index.
  stocked boolean generated always as (quantity > 0) stored,
  unique (id, compartment_id)
) with (fillfactor = 70);
create index on stock_lots (compartment_id) where stocked;
create index on stock_lots (lot_id, compartment_id);

create table patients (
  id uuid primary key default gen_random_uuid(),
  ward_id uuid not null references wards,
  past_ward_ids uuid[] not null default '{}',
  mrn text not null,
  name text not null,
  birth_date date,
  wristband_code text not null,
  allergies text not null default '',
  emergency boolean not null default false,
  search_text text not null,
  admitted_at timestamptz not null,
  discharged_at timestamptz,
  -- The emergency record that took over this record's MRN. The ledger is immutable, so both records stay.
  merged_into uuid references patients
);
create unique index patients_mrn_key on patients (upper(mrn), merged_into) nulls not distinct;
create unique index patients_wristband_key on patients (upper(wristband_code)) where merged_into is null;
create index on patients (ward_id, search_text, id) where discharged_at is null;
create index on patients (ward_id, discharged_at, id) where discharged_at is not null;
create sequence emergency_numbers;
