import { Refusal } from '@rekan/rules/refusal';
import express from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import { LOG_SERIALIZERS } from '../logger.js';
import { createRouteHandler } from './dispatch.js';
import { createErrorHandler } from './errors.js';

// The server sends no pages, so it needs only the headers that stop a browser from treating a reply as one.
const HELMET_OPTIONS = {
    contentSecurityPolicy: {
        useDefaults: false,
        directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    },
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    referrerPolicy: false,
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xFrameOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
};

const disableCaching = (_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    next();
};

export const createApp = (services, routes) => {
    const { logger } = services;
    const app = express();
    app.set('etag', false);
    app.set('trust proxy', services.settings.trustedProxyCount);
    if (logger.isLevelEnabled('debug')) {
        app.use(
            pinoHttp({ logger, useLevel: 'debug', serializers: LOG_SERIALIZERS, wrapSerializers: false }),
        );
    }
    app.use(helmet(HELMET_OPTIONS), disableCaching);
    for (const route of routes) {
        app[route.method.toLowerCase()](route.path, createRouteHandler(services, route));
    }
    app.use((_request, _response, next) => next(new Refusal('not_found')));
    app.use(createErrorHandler(logger));
    return app;
};
