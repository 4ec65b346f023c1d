import Constants from 'expo-constants';
import * as v from 'valibot';

/** Set when the app is built; see `app.config.js`. */
export const buildSettings = v.parse(
  v.object({
    allFilesAccess: v.optional(v.boolean(), true),
    androidPackage: v.optional(v.string(), ''),
    serverUrl: v.optional(v.string(), ''),
    sentryDsn: v.optional(v.string(), ''),
  }),
  { ...Constants.expoConfig?.extra, androidPackage: Constants.expoConfig?.android?.package },
);
