import type { Module } from '../module.ts';

export const suggestionsModule: Module = {};
