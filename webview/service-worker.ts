// Keeps the browser build on the device, so that it opens without a network after one visit.
import { createHandlerBoundToURL, type PrecacheEntry, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

declare const APP_FILES: PrecacheEntry[];

/** Addresses that people open and that are the server's, not the app's. */
const SERVER_PAGES = [/^\/(s|files|jobs|ocr)\//, /^\/(health|openapi\.json)$/];

precacheAndRoute(APP_FILES);
registerRoute(new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: SERVER_PAGES }));
