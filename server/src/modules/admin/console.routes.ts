import path from 'node:path';
import express, { Router } from 'express';
import { resolveServerPath } from '../../lib/paths.ts';

const BUILD_DIRECTORY = resolveServerPath('admin/dist');
const PAGE_PATH_PATTERN = /^\/admin(?!\/api\/|\/assets\/)(?:\/.*)?$/;

/** Serves the built web app. Its router runs in the browser, so every page gets the same document. */
export function createConsoleRouter(): Router {
  return Router()
    .use('/admin/assets', express.static(path.join(BUILD_DIRECTORY, 'assets'), { immutable: true, maxAge: '1y' }))
    .get(PAGE_PATH_PATTERN, (_request, response) => response.sendFile('index.html', { root: BUILD_DIRECTORY }));
}
