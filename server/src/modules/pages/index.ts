import type { Module } from '../module.ts';

export const pagesModule: Module = {};
