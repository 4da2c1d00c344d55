-- Up Migration

-- Finds a ward's registers, also those whose compartment has since been archived or given another item.
create index transactions_by_register on transactions (ward_id, compartment_id, item_id) where restricted;

-- The latest check of a compartment's whole ledger. seq and head are where the last sound check ended.
create table verifications (
  compartment_id uuid primary key references compartments,
  seq int not null,
  head text not null,
  problem jsonb,
  checked_at timestamptz not null
);
