-- Up Migration

alter table sessions
  -- About when its last request came. A session without it never locks by itself.
  add active_at timestamptz,
  -- The refresh token that was last traded in.
  add spent_hash text;

-- A row is written for every email address that is typed, so that an unknown one behaves like any other.
create table mailed_codes (
  id uuid primary key default gen_random_uuid(),
  email_hash text not null,
  caller_hash text not null,
  code_challenge text not null,
  code_hash text not null,
  user_id uuid references users,
  misses int not null default 0,
  created_at timestamptz not null
);
create index on mailed_codes (email_hash, created_at);
create index on mailed_codes (caller_hash, created_at);

create table authorization_codes (
  hash text primary key,
  user_id uuid not null references users,
  redirect_uri text not null,
  code_challenge text not null,
  created_at timestamptz not null
);

create table refresh_tokens (
  hash text primary key,
  session_id uuid not null references sessions on delete cascade,
  parent_hash text,
  created_at timestamptz not null,
  spent_at timestamptz
);
create index on refresh_tokens (session_id);
create index on refresh_tokens (created_at);
