export const CREATE_FLEET_AND_PLACES = `
  create table aircraft (
    id uuid primary key default gen_random_uuid(),
    org_id uuid not null references organizations,
    tail_number text not null,
    mode text not null check (mode in ('rotor', 'fixed', 'ground')),
    base text not null,
    base_lat double precision,
    base_lng double precision,
    cruise_speed_knots integer,
    in_service boolean not null default true,
    tracker_key_hash text,
    -- The last report, as { lat, lng, reportedAt }, and the incident that it was made for.
    position jsonb,
    position_incident_id uuid,
    -- A removed aircraft keeps its row for the incidents that reference it.
    removed_at timestamptz(3)
  );
  create unique index aircraft_tail_number_unique on aircraft (org_id, upper(tail_number))
    where removed_at is null;

  create table places (
    id uuid primary key default gen_random_uuid(),
    org_id uuid not null references organizations,
    kind text not null check (kind in ('landing_zone', 'hospital')),
    name text not null,
    lat double precision not null,
    lng double precision not null,
    address text not null default '',
    notes text not null default ''
  );
  create index on places (org_id, kind, name, id);
`;
