import type { Fixture } from '../fixture.ts';
import type { Matrix } from '../operations.ts';
import { buildAccountMatrix } from './account.ts';
import { buildChatMatrix } from './chat.ts';
import { buildDiscoveryMatrix } from './discovery.ts';
import { buildEventMatrix } from './events.ts';
import { buildModerationMatrix, buildStaffMatrix, buildVenueMatrix } from './staff.ts';

export const buildMatrix = (fixture: Fixture): Matrix => ({
  ...buildAccountMatrix(fixture),
  ...buildDiscoveryMatrix(fixture),
  ...buildChatMatrix(fixture),
  ...buildEventMatrix(fixture),
  ...buildStaffMatrix(fixture),
  ...buildModerationMatrix(fixture),
  ...buildVenueMatrix(fixture),
});
