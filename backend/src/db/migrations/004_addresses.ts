export const CREATE_ADDRESSES = `
  create table states (code text primary key, name text not null);

  create table towns (
    town text not null,
    state text not null,
    lat double precision not null,
    lng double precision not null,
    -- True for a hamlet that is known only by the center of its ZIP code.
    is_approximate boolean not null,
    earth_point cube generated always as (to_earth_point(lat, lng)) stored,
    search_terms tsvector not null
  );
  alter table towns alter search_terms set statistics 0;
  create index on towns using gist (earth_point, search_terms tsvector_ops (siglen = 256));

  create table zip_codes (
    zip text primary key,
    town text not null,
    state text not null,
    lat double precision not null,
    lng double precision not null
  );

  create table addresses (
    street_line text not null,
    address text collate "C" not null,
    lat double precision not null,
    lng double precision not null,
    earth_point cube generated always as (to_earth_point(lat, lng)) stored,
    search_terms tsvector not null
  );
  alter table addresses alter search_terms set statistics 0;
  -- Files repeat an address for each unit. One row per cell of about 50 m keeps every building of
  -- a large complex within the range of reverse geocoding.
  create unique index on addresses (address, round(lat * 2000), round(lng * 2000));
  create index on addresses using gist (earth_point, search_terms tsvector_ops (siglen = 512));
`;
