import { pingDatabase } from '../../repositories/health';
import type { ServiceContext } from '../context';

export function checkHealth({ database }: ServiceContext): Promise<void> {
  return pingDatabase(database);
}
