import type { Module } from '../module.ts';
import { profileErrors } from './profile.errors.ts';
import { visibilityUpdateEvent } from './profile.events.ts';
import { profileModel } from './profile.model.ts';

export const profilesModule: Module = {
  models: [profileModel],
  errors: profileErrors,
  serverEvents: [visibilityUpdateEvent],
};
