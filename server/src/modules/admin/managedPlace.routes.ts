import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { geocodeQuerySchema, geocodeResultSchema } from '../geocode/geocode.schemas.ts';
import { searchLocations } from '../geocode/geocode.service.ts';
import { placeFieldsSchema } from '../places/place.schemas.ts';
import { moderatorGuard } from '../staff/staff.guards.ts';
import {
  managedPlacePageSchema,
  managedPlaceQuerySchema,
  managedPlaceSchema,
  placeStatusUpdateSchema,
} from './managedPlace.schemas.ts';
import {
  createManagedPlace,
  getManagedPlace,
  listManagedPlaces,
  setManagedPlaceStatus,
  updateManagedPlace,
} from './managedPlace.service.ts';

export const managedPlaceRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/api/geocode',
    operationId: 'searchPlacesAndCities',
    summary: 'Search published places and cities by name',
    guard: moderatorGuard,
    query: geocodeQuerySchema,
    response: geocodeResultSchema,
    handler: ({ context, query }) => searchLocations(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/api/places',
    operationId: 'listManagedPlaces',
    summary: 'List hidden places, or those that moderators added or edited, by name',
    guard: moderatorGuard,
    query: managedPlaceQuerySchema,
    response: managedPlacePageSchema,
    handler: ({ context, query }) => listManagedPlaces(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/api/places',
    operationId: 'createPlace',
    summary: 'Add a place to the map',
    guard: moderatorGuard,
    body: placeFieldsSchema,
    response: managedPlaceSchema,
    status: 201,
    handler: ({ context, staffId, body }) => createManagedPlace(context, staffId, body),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/api/places/:id',
    operationId: 'getManagedPlace',
    summary: 'Get a published or hidden place',
    guard: moderatorGuard,
    params: idParamsSchema,
    response: managedPlaceSchema,
    handler: ({ context, params }) => getManagedPlace(context, params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/admin/api/places/:id',
    operationId: 'updatePlace',
    summary: 'Edit a place, which later imports then leave unchanged',
    guard: moderatorGuard,
    params: idParamsSchema,
    body: placeFieldsSchema,
    handler: ({ context, staffId, params, body }) => updateManagedPlace(context, staffId, params.id, body),
  }),
  defineRoute({
    method: 'put',
    path: '/admin/api/places/:id/status',
    operationId: 'setPlaceStatus',
    summary: 'Hide a place from members, or publish it again',
    guard: moderatorGuard,
    params: idParamsSchema,
    body: placeStatusUpdateSchema,
    handler: ({ context, staffId, params, body }) => setManagedPlaceStatus(context, staffId, params.id, body.status),
  }),
];
