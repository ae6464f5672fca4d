import type { Module } from '../module.ts';

export const staffModule: Module = {};
