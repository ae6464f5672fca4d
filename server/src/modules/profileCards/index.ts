import type { Module } from '../module.ts';

export const profileCardsModule: Module = {};
