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

  -- Both are trusted extensions, which a database owner can create without being a superuser.
  create extension if not exists cube;
  create extension if not exists btree_gist;

  -- Earth-centered coordinates in meters. The straight-line distance between two of these points
  -- orders rows exactly as the great-circle distance does. A RETURN body is bound at creation, so
  -- it also works under the empty search_path of pg_restore.
  create function to_earth_point(lat double precision, lng double precision) returns cube
    immutable parallel safe
    return cube(array[
      6371000 * cosd(lat) * cosd(lng), 6371000 * cosd(lat) * sind(lng), 6371000 * sind(lat)
    ]);

  create table places (
    id uuid primary key default gen_random_uuid(),
    org_id uuid not null references organizations,
    kind text not null check (kind in ('landing_zone', 'hospital')),
    name text not null,
    lat double precision not null,
    lng double precision not null,
    address text not null default '',
    notes text not null default '',
    earth_point cube generated always as (to_earth_point(lat, lng)) stored,
    search_terms tsvector not null
  );
  alter table places alter search_terms set statistics 0;
  create index on places (lower(name), lat);
  -- One scan returns the nearest matches: it descends by distance, and skips each subtree whose
  -- signature lacks a search term.
  create index on places
    using gist (org_id, kind, earth_point, search_terms tsvector_ops (siglen = 512));

  -- Every term that has occurred in a place's name: the dictionary for typo correction.
  create table place_name_terms (
    term text collate "C",
    org_id uuid,
    primary key (term, org_id)
  );
`;
