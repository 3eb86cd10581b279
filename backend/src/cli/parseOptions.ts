import { kebabCase } from 'es-toolkit';
import type { z } from 'zod';
import { StartupError } from '../errors';

/** Validates a command's options. The error names each invalid one by its flag. */
export function parseOptions<Output>(schema: z.ZodType<Output>, options: unknown): Output {
  const result = schema.safeParse(options);
  if (!result.success) {
    const problems = result.error.issues.map(
      ({ path, message }) => `--${kebabCase(path.join())}: ${message}`,
    );
    throw new StartupError(problems.join('; '));
  }
  return result.data;
}
