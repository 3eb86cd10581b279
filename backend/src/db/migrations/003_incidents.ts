export const CREATE_INCIDENTS = `
  create table incident_counters (
    date_prefix text primary key,
    last_sequence integer not null
  );

  create table incidents (
    id uuid primary key default gen_random_uuid(),
    number text not null unique,
    client_id text not null,
    version integer not null default 1,
    requesting_org_id uuid not null references organizations,
    transport_org_id uuid not null references organizations,
    created_by uuid not null references users,
    type text not null check (type in ('scene', 'interfacility')),
    mode text not null check (mode in ('rotor', 'fixed', 'ground')),
    status text not null default 'requested' check (status in (
      'requested', 'accepted', 'en_route', 'on_scene', 'patient_loaded', 'in_flight', 'landed',
      'closed', 'declined', 'cancelled'
    )),
    lat double precision not null,
    lng double precision not null,
    address text not null,
    -- Copies of places, so that editing or removing a place does not change history.
    place jsonb,
    sending_hospital jsonb,
    receiving_hospital jsonb,
    stakeholder jsonb not null,
    scene jsonb not null,
    contact jsonb not null,
    transfer jsonb,
    aircraft_id uuid references aircraft,
    tail_number text,
    eta_minutes integer,
    estimated_arrival_at timestamptz(3),
    decline_reason text,
    decline_category text,
    abort jsonb,
    prior_turndown jsonb,
    turndowns jsonb not null default '[]',
    previous_incident_id uuid references incidents,
    created_at timestamptz(3) not null,
    updated_at timestamptz(3) not null,
    closed_at timestamptz(3),
    unique (created_by, client_id),
    check ((closed_at is not null) = (status in ('closed', 'declined', 'cancelled')))
  );
  create unique index incidents_open_aircraft_unique on incidents (aircraft_id)
    where closed_at is null;
  create unique index incidents_previous_incident_unique on incidents (previous_incident_id)
    where previous_incident_id is not null;
  create index on incidents (requesting_org_id) where closed_at is null;
  create index on incidents (transport_org_id) where closed_at is null;
  -- A search by number is an index-only scan. That needs vacuumed rows, and by default a vacuum
  -- waits until a fifth of the whole history has changed.
  create index on incidents (requesting_org_id, coalesce(closed_at, created_at), id)
    include (number, closed_at, created_at);
  create index on incidents (transport_org_id, coalesce(closed_at, created_at), id)
    include (number, closed_at, created_at);
  alter table incidents set (autovacuum_vacuum_scale_factor = 0.02);

  create table incident_events (
    id uuid not null default gen_random_uuid(),
    incident_id uuid not null references incidents,
    sequence bigint generated always as identity,
    kind text not null,
    status text not null,
    by_user_id uuid not null references users,
    by_user_name text not null,
    by_org_id uuid not null,
    at timestamptz(3) not null,
    lat double precision,
    lng double precision,
    event_data jsonb not null,
    primary key (incident_id, sequence)
  );

  -- When each assignment of an aircraft ended.
  create table aircraft_releases (
    aircraft_id uuid not null references aircraft,
    released_at timestamptz(3) not null
  );
  create index on aircraft_releases (aircraft_id, released_at);

  create table pending_acknowledgements (
    incident_id uuid not null references incidents,
    org_id uuid not null references organizations,
    cause text not null,
    -- The incident version that the awaited event produced.
    version integer not null,
    created_at timestamptz(3) not null,
    last_alerted_at timestamptz(3) not null,
    primary key (incident_id, org_id)
  );
  create index on pending_acknowledgements (org_id);
  create index on pending_acknowledgements (created_at);
`;
