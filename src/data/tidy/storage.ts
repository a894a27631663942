/**
 * A tidy is one row of `device_state` for each item, so it goes on after a restart and holds
 * nothing in memory. The value is null until the item is examined, and then its `Proposal`.
 */
export const KEY_PREFIX = 'tidy/';
export const IN_TIDY = `key GLOB '${KEY_PREFIX}*'`;
export const ITS_ITEM_ID = `substr(key, ${KEY_PREFIX.length + 1})`;
export const IS_WAITING = "value = 'null'";

/** For Undo, a row with this prefix keeps the opaque cut-out that a tidy took from an item. */
export const REPLACED_PREFIX = 'tidied/';

const ROWS = `device_state WHERE (${IN_TIDY} OR key GLOB '${REPLACED_PREFIX}*')`;

/** A query for the cut-outs that these rows own. No item shows them. */
export const TIDY_CUT_OUTS = `SELECT value ->> 'cutOutId' FROM ${ROWS}
  AND value ->> 'cutOutId' IS NOT NULL`;

/** For items that were lost to damage, which no trigger sees. */
export const DROP_ROWS_OF_LOST_ITEMS = `DELETE FROM ${ROWS}
  AND substr(key, instr(key, '/') + 1) NOT IN (SELECT id FROM items)`;

const DROP_ITS_ROWS = `BEGIN DELETE FROM device_state
  WHERE key IN ('${KEY_PREFIX}' || old.id, '${REPLACED_PREFIX}' || old.id); END;`;

/**
 * Either row owns its cut-out, which becomes trash however the row goes, and it goes with the photo
 * that it is about.
 */
export const TIDY_TRIGGERS = `
  CREATE TEMP TRIGGER proposal_deleted AFTER DELETE ON main.device_state
    WHEN (old.${IN_TIDY} OR old.key GLOB '${REPLACED_PREFIX}*')
      AND old.value ->> 'cutOutId' IS NOT NULL
    BEGIN INSERT OR IGNORE INTO photo_trash VALUES (old.value ->> 'cutOutId'); END;
  CREATE TEMP TRIGGER proposed_item_deleted AFTER DELETE ON main.items
    ${DROP_ITS_ROWS}
  CREATE TEMP TRIGGER proposed_photo_replaced AFTER UPDATE OF photo_id ON main.items
    WHEN old.photo_id <> new.photo_id ${DROP_ITS_ROWS}`;
