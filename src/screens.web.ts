// In files of their own, so that SQLite starts before the browser has loaded them. Loading keeps
// the page busy, so it waits for the few answers that the database needs before it can open.
const DATABASE_FIRST_MS = 20;

// @ts-expect-error -- the entry has no types
setTimeout(() => void import('expo-router/entry'), DATABASE_FIRST_MS);
