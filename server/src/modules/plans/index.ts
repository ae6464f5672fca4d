import type { Module } from '../module.ts';

export const plansModule: Module = {};
