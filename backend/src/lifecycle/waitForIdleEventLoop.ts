import { performance } from 'node:perf_hooks';
import { setTimeout } from 'node:timers/promises';

const SAMPLE_MS = 2;
const MAX_WAIT_MS = 200;
const IDLE_UTILIZATION = 0.3;

/** Lets bulk work take only the time that dispatch calls leave. The wait is bounded. */
export async function waitForIdleEventLoop(): Promise<void> {
  const deadline = performance.now() + MAX_WAIT_MS;
  while (performance.now() < deadline) {
    const sampleStart = performance.eventLoopUtilization();
    await setTimeout(SAMPLE_MS);
    if (performance.eventLoopUtilization(sampleStart).utilization < IDLE_UTILIZATION) {
      return;
    }
  }
}
