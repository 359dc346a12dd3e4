import { randomInt } from 'node:crypto';
import { MINUTE_MS } from '@rekan/rules/timeZones';

/** A seed repeats a run's random choices, but not the order in which its processes are scheduled. */
export const SOAK_SEED = process.env.SOAK_SEED ?? randomInt(1_000_000);

export const SOAK_OPTIONS = { timeout: 15 * MINUTE_MS };
