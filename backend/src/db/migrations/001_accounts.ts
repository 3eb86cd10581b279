// Timestamps have millisecond precision, so that they survive a round trip through JSON.
export const CREATE_ACCOUNTS = `
  create table organizations (
    id uuid primary key default gen_random_uuid(),
    name text not null,
    kind text not null check (kind in ('agency', 'hospital', 'transport_company')),
    base_lat double precision not null,
    base_lng double precision not null,
    dispatch_phone text not null,
    created_at timestamptz(3) not null default clock_timestamp()
  );

  create table organization_links (
    requesting_org_id uuid not null references organizations,
    transport_org_id uuid not null references organizations,
    created_at timestamptz(3) not null default clock_timestamp(),
    primary key (requesting_org_id, transport_org_id)
  );
  create index on organization_links (transport_org_id);

  create table users (
    id uuid primary key default gen_random_uuid(),
    org_id uuid not null references organizations,
    name text not null,
    email text not null constraint users_email_unique unique,
    role text not null check (role in ('dispatcher', 'ems', 'comm_specialist', 'admin')),
    active boolean not null default true,
    password_hash text,
    created_at timestamptz(3) not null default clock_timestamp()
  );
  create index on users (org_id);

  create table sessions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users,
    push_token text unique,
    push_platform text,
    created_at timestamptz(3) not null default now(),
    expires_at timestamptz(3) not null
  );
  create index on sessions (user_id);
  create index on sessions (expires_at);

  create table verification_codes (
    id bigint primary key generated always as identity,
    user_id uuid not null references users,
    purpose text not null check (purpose in ('invitation', 'reset')),
    code_hash text not null unique,
    expires_at timestamptz(3) not null
  );
  create index on verification_codes (user_id);
`;
