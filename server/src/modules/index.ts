import { accountModule } from './account/index.ts';
import { activitiesModule } from './activities/index.ts';
import { adminModule } from './admin/index.ts';
import { authModule } from './auth/index.ts';
import { blocksModule } from './blocks/index.ts';
import { chatModule } from './chat/index.ts';
import { citiesModule } from './cities/index.ts';
import { coinsModule } from './coins/index.ts';
import { eventsModule } from './events/index.ts';
import { geocodeModule } from './geocode/index.ts';
import { healthModule } from './health/index.ts';
import { likesModule } from './likes/index.ts';
import { linksModule } from './links/index.ts';
import { mapModule } from './map/index.ts';
import { matchesModule } from './matches/index.ts';
import { mediaModule } from './media/index.ts';
import { meetupsModule } from './meetups/index.ts';
import { metricsModule } from './metrics/index.ts';
import { notificationsModule } from './notifications/index.ts';
import { offersModule } from './offers/index.ts';
import { ownProfileModule } from './ownProfile/index.ts';
import { pagesModule } from './pages/index.ts';
import { placesModule } from './places/index.ts';
import { plansModule } from './plans/index.ts';
import { profileCardsModule } from './profileCards/index.ts';
import { profilesModule } from './profiles/index.ts';
import { proposalsModule } from './proposals/index.ts';
import { reportsModule } from './reports/index.ts';
import { rulesModule } from './rules/index.ts';
import { staffModule } from './staff/index.ts';
import { suggestionsModule } from './suggestions/index.ts';
import { walletModule } from './wallet/index.ts';

const modules = [
  accountModule,
  activitiesModule,
  adminModule,
  authModule,
  blocksModule,
  chatModule,
  citiesModule,
  coinsModule,
  eventsModule,
  geocodeModule,
  healthModule,
  likesModule,
  linksModule,
  mapModule,
  matchesModule,
  mediaModule,
  meetupsModule,
  metricsModule,
  notificationsModule,
  offersModule,
  ownProfileModule,
  pagesModule,
  placesModule,
  plansModule,
  profileCardsModule,
  profilesModule,
  proposalsModule,
  reportsModule,
  rulesModule,
  staffModule,
  suggestionsModule,
  walletModule,
];

export const models = modules.flatMap((module) => module.models ?? []);
export const routes = modules.flatMap((module) => module.routes ?? []);
export const errorCodes = modules.flatMap((module) => module.errors?.codes ?? []);
export const serverEvents = modules.flatMap((module) => module.serverEvents ?? []);
export const socketHandlers = modules.flatMap((module) => module.socketHandlers ?? []);
export const jobs = modules.flatMap((module) => module.jobs ?? []);
export const pageRouterFactories = modules.flatMap((module) => module.createPageRouter ?? []);
