/** Fixed unless `SEED` gives another, so that a commit always passes or always fails. */
export const PROPERTY_SEED = Number(process.env.SEED ?? 20_270_106);

/** Jest's global setup, which runs once for all files. */
export default function announceSeed(): void {
  if (!Number.isSafeInteger(PROPERTY_SEED)) throw new Error('SEED must be a whole number.');
  process.stderr.write(`\nProperty tests use seed ${PROPERTY_SEED}. Set SEED for another.\n`);
}
