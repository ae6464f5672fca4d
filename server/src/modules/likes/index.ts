import type { Module } from '../module.ts';

export const likesModule: Module = {};
