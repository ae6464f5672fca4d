import { Router } from 'express';
import type { Config } from '../../config.ts';

/** The files with which iOS and Android verify that the app may open `/link/*`. Each exists only when configured. */
export function createAppAssociationRouter(config: Config): Router {
  const router = Router();
  if (config.IOS_APP_ID) {
    const details = [{ appIDs: [config.IOS_APP_ID], components: [{ '/': '/link/*' }] }];
    router.get('/apple-app-site-association', (_request, response) => response.json({ applinks: { details } }));
  }
  if (config.ANDROID_CERTIFICATE_FINGERPRINTS.length > 0) {
    const statement = {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: config.ANDROID_PACKAGE_NAME,
        sha256_cert_fingerprints: config.ANDROID_CERTIFICATE_FINGERPRINTS,
      },
    };
    router.get('/assetlinks.json', (_request, response) => response.json([statement]));
  }
  return router;
}
