import type { TripDetails } from '@/domain/trip/trip';

import type { Sql } from '../ports/database';
import { jsonFlag, selectJson } from '../sql';

export function readTripDetails(db: Sql, id: string): Promise<TripDetails> {
  return selectJson(
    db,
    `SELECT json_object(
       'trip', json((SELECT json_object('startsOn', starts_on, 'days', days, 'weather', weather,
                                        'occasions', json(occasions))
                     FROM trips WHERE collection_id = ?)),
       'outfits', (SELECT json_group_object(slot, json(ids))
                   FROM (SELECT slot, json_group_array(item_id) AS ids FROM trip_items
                         WHERE collection_id = ? GROUP BY slot)),
       'proposedIds', (SELECT json_group_array(DISTINCT item_id) FROM trip_items
                       WHERE collection_id = ? AND is_proposed),
       'lines', (SELECT json_group_array(json_object('id', id, 'text', text,
                                                     'isPacked', ${jsonFlag('packed')}))
                 FROM (SELECT * FROM trip_lines WHERE collection_id = ? ORDER BY position LIMIT -1)))`,
    [id, id, id, id],
  );
}
