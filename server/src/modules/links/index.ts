import type { Module } from '../module.ts';

export const linksModule: Module = {};
