import type { Module } from '../module.ts';
import { blockModel } from './block.model.ts';

export const blocksModule: Module = { models: [blockModel] };
