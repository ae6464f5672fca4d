import type { Module } from '../module.ts';

export const accountModule: Module = {};
