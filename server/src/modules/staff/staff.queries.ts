import type { Database } from '../../db/database.ts';
import { PAGE_SIZE } from '../../http/pagination.ts';
import type { PlaceSummary } from '../places/place.schemas.ts';
import { buildPlaceSummaryJson } from '../places/place.serializer.ts';
import type { StaffAccount } from './staff.schemas.ts';

const STAFF_ACCOUNT_QUERY = `
  SELECT staff.id, staff.email, staff.role,
    (SELECT coalesce(jsonb_agg(
       ${buildPlaceSummaryJson('place')}::jsonb || jsonb_build_object('status', place.status)
       ORDER BY place.search_name, place.id
     ), '[]')
     FROM place_assignments JOIN places place ON place.id = place_id WHERE staff_id = staff.id) AS places,
    staff.role = 'moderator' AND NOT EXISTS (
      SELECT FROM staff_members WHERE role = 'moderator' AND removed_at IS NULL AND id <> staff.id
    ) AS "isLastModerator"
  FROM staff_members staff
  WHERE staff.removed_at IS NULL`;

export async function selectStaffAccount(database: Database, staffId: string) {
  const [row] = await database.selectRows<StaffAccount>(`${STAFF_ACCOUNT_QUERY} AND staff.id = $staffId`, { staffId });
  return row;
}

export function selectStaffAccounts(database: Database, afterId: string | undefined) {
  return database.selectRows<StaffAccount>(
    `${STAFF_ACCOUNT_QUERY} ${afterId ? 'AND staff.id > $afterId' : ''} ORDER BY staff.id LIMIT ${PAGE_SIZE + 1}`,
    { afterId },
  );
}

export async function selectAssignedPlace(database: Database, staffId: string, placeId: string) {
  const [row] = await database.selectRows<{ place: PlaceSummary }>(
    `SELECT ${buildPlaceSummaryJson('places')} AS place
     FROM place_assignments JOIN places ON places.id = place_id
     WHERE staff_id = $staffId AND place_id = $placeId`,
    { staffId, placeId },
  );
  return row?.place;
}

/** Returns the number of assigned places, which excludes ids that match no place. */
export async function replaceAssignments(database: Database, staffId: string, placeIds: string[]): Promise<number> {
  await database.executeStatement('DELETE FROM place_assignments WHERE staff_id = $staffId', { staffId });
  const rows = await database.selectRows(
    `INSERT INTO place_assignments (staff_id, place_id)
     SELECT $staffId, id FROM places WHERE id = ANY($placeIds) RETURNING place_id`,
    { staffId, placeIds },
  );
  return rows.length;
}
