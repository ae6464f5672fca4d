import type { Module } from '../module.ts';

export const geocodeModule: Module = {};
