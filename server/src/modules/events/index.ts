import type { Module } from '../module.ts';

export const eventsModule: Module = {};
