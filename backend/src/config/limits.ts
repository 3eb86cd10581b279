/** Per process, for each of: a user's HTTP calls, a user's socket events, a tracker's reports. */
export const MAX_CALLS_PER_MINUTE = 1200;
