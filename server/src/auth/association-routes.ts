import type { FastifyPluginAsync } from 'fastify';

/** iOS and Android let an app use this domain's passkeys only if these files name the app. */
export const associationRoutes: FastifyPluginAsync = async (app) => {
  const { appleAppId, androidApp } = app.config;
  const routeOptions = { schema: { hide: true } };

  if (appleAppId) {
    app.get('/.well-known/apple-app-site-association', routeOptions, async () => ({
      webcredentials: { apps: [appleAppId] },
    }));
  }

  if (androidApp) {
    app.get('/.well-known/assetlinks.json', routeOptions, async () => [
      {
        relation: [
          'delegate_permission/common.handle_all_urls',
          'delegate_permission/common.get_login_creds',
        ],
        target: {
          namespace: 'android_app',
          package_name: androidApp.packageName,
          sha256_cert_fingerprints: androidApp.certificateFingerprints,
        },
      },
    ]);
  }
};
