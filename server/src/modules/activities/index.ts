import type { Module } from '../module.ts';

export const activitiesModule: Module = {};
