import type { Module } from '../module.ts';

export const adminModule: Module = {};
