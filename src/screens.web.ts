// In files of their own, so that SQLite starts before the browser has loaded them.
// @ts-expect-error -- the entry has no types
void import('expo-router/entry');
