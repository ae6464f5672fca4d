import type { Module } from '../module.ts';

export const matchesModule: Module = {};
