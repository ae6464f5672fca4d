import type { InferAttributes } from 'sequelize';
import type { Context } from '../../context.ts';
import { buildTimeKeysetClauses, getTimeKeysetBindings } from '../../db/timeKeyset.ts';
import type { TimeCursor } from '../../http/pagination.ts';
import type { Offer } from './offer.model.ts';

export type OfferRow = Omit<InferAttributes<Offer>, 'placeId'>;

export function selectOfferHistory({ database }: Context, placeId: string, cursor: TimeCursor) {
  return database.selectRows<OfferRow>(
    `SELECT id, title, details, valid_from::text AS "validFrom", valid_to::text AS "validTo", ended_at AS "endedAt",
       created_at AS "createdAt"
     FROM offers WHERE place_id = $placeId AND ${buildTimeKeysetClauses('created_at', 'id', 'DESC')}`,
    { placeId, ...getTimeKeysetBindings(cursor) },
  );
}
