// The thread list finds the last message in the index pages that it reads for the unread count,
// and reads no incident.
export const SUMMARIZE_THREADS = `
  alter table message_threads
    add incident_number text,
    add thread_key text,
    add last_sequence integer;

  update message_threads
  set incident_number = number, thread_key = messages.thread_key, last_sequence = sequence
  from messages join incidents on incidents.id = messages.incident_id
  where messages.id = last_message_id;

  alter table message_threads
    alter incident_number set not null,
    alter thread_key set not null,
    alter last_sequence set not null,
    drop last_message_id,
    add foreign key (incident_id, thread_key, last_sequence)
      references messages (incident_id, thread_key, sequence);
`;
