export const CREATE_MESSAGES = `
  create table messages (
    id uuid primary key default gen_random_uuid(),
    incident_id uuid not null references incidents,
    thread text not null check (thread in ('transport', 'team')),
    -- 'transport', or the id of the organization whose team thread holds the message.
    thread_key text not null,
    sequence integer not null,
    org_id uuid not null references organizations,
    org_name text not null,
    sender_id uuid not null references users,
    sender_name text not null,
    body text not null,
    sent_at timestamptz(3) not null default clock_timestamp(),
    client_id text not null,
    unique (sender_id, client_id),
    unique (incident_id, thread_key, sequence)
  );

  -- One row for each organization that can read a thread; it orders that organization's list.
  create table message_threads (
    id uuid not null default gen_random_uuid(),
    org_id uuid not null references organizations,
    incident_id uuid not null references incidents,
    thread text not null,
    last_message_id uuid not null references messages,
    last_sent_at timestamptz(3) not null,
    primary key (incident_id, thread, org_id)
  );
  create index on message_threads (org_id, last_sent_at, id);

  create table read_positions (
    user_id uuid not null references users,
    incident_id uuid not null references incidents,
    thread text not null,
    sequence integer not null,
    primary key (user_id, incident_id, thread)
  );
`;
