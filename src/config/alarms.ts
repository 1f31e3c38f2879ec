/** iOS keeps this many pending notifications for an app, and silently discards the rest. */
export const MAX_PENDING_NOTIFICATIONS = 64;

/** On an iPhone without system alarms, a wake-up is this many consecutive notifications. */
export const WAKE_CHAIN_LENGTH = 6;
