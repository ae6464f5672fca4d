import path from 'node:path';
import express, { Router } from 'express';
import { contentSecurityPolicy } from 'helmet';
import { resolveServerPath } from '../../lib/paths.ts';

const BUILD_DIRECTORY = resolveServerPath('admin/dist');
const PAGE_PATH_PATTERN = /^\/admin(?!\/api\/|\/assets\/)(?:\/.*)?$/;

/** Serves the built web app. Its router runs in the browser, so every page gets the same document. */
export function createConsoleRouter(): Router {
  // Every resource is same-origin, so upgrading protects nothing, and it would break the console over plain HTTP.
  const setPolicy = contentSecurityPolicy({ directives: { upgradeInsecureRequests: null } });
  return Router()
    .use('/admin/assets', express.static(path.join(BUILD_DIRECTORY, 'assets'), { immutable: true, maxAge: '1y' }))
    .get(PAGE_PATH_PATTERN, setPolicy, (_request, response) =>
      response.sendFile('index.html', { root: BUILD_DIRECTORY }),
    );
}
