import type { IncidentCommand } from '@/api/services/incidentService';
import { openPersistedStore, type UserStorage } from './userStorage';

export interface UnconfirmedChange {
  incidentId: string;
  command: IncidentCommand;
  /** The length of the incident's timeline when the command was sent. */
  eventCount: number;
}

/** Holds the changes that were sent without an answer. They are shown, and never sent automatically. */
export function openUnconfirmedChangeStore(storage: UserStorage) {
  return openPersistedStore<{ changes: UnconfirmedChange[] }>(storage, 'unconfirmedChanges', {
    changes: [],
  });
}
