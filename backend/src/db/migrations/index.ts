import { CREATE_ACCOUNTS } from './001_accounts';
import { CREATE_FLEET_AND_PLACES } from './002_fleet_and_places';
import { CREATE_INCIDENTS } from './003_incidents';
import { CREATE_ADDRESSES } from './004_addresses';
import { CREATE_MESSAGES } from './005_messages';
import { SUMMARIZE_THREADS } from './006_thread_summaries';

export interface Migration {
  name: string;
  sql: string;
}

/** Applied in order. A released migration is never edited; a schema change is a new entry. */
export const MIGRATIONS: Migration[] = [
  { name: '001_accounts', sql: CREATE_ACCOUNTS },
  { name: '002_fleet_and_places', sql: CREATE_FLEET_AND_PLACES },
  { name: '003_incidents', sql: CREATE_INCIDENTS },
  { name: '004_addresses', sql: CREATE_ADDRESSES },
  { name: '005_messages', sql: CREATE_MESSAGES },
  { name: '006_thread_summaries', sql: SUMMARIZE_THREADS },
];
