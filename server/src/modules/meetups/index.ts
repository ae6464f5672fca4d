import type { Module } from '../module.ts';

export const meetupsModule: Module = {};
