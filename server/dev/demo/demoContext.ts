import type { Context } from '../../src/context.ts';
import type { DemoMembers } from './members.ts';
import type { DemoPlaces } from './places.ts';

export interface DemoContext {
  context: Context;
  members: DemoMembers;
  places: DemoPlaces;
}
