import { Router } from 'express';
import type { Context } from '../../context.ts';
import { definePage } from '../pages/pageRenderer.ts';
import { createAppAssociationRouter } from './appAssociation.routes.ts';
import { findLandingContent, HOME_CONTENT } from './link.service.ts';

const renderLandingPage = definePage('landing', "This link doesn't work");

const NOT_FOUND_CONTENT = {
  overline: 'Not found',
  description: 'It may be incomplete, or what it led to has been removed.',
  appPath: '',
};

export function createLinkRouter(context: Context): Router {
  const router = Router().use('/.well-known', createAppAssociationRouter(context.config));
  router.get('/', (_request, response) => response.send(renderLandingPage(context, HOME_CONTENT)));
  return router.get('/link{/*segments}', async ({ params }, response) => {
    const content = await findLandingContent(params.segments ?? []);
    response
      .status(content ? 200 : 404)
      .set('X-Robots-Tag', 'noindex')
      .send(renderLandingPage(context, content ?? NOT_FOUND_CONTENT));
  });
}
