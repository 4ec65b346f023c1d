import * as v from 'valibot';

/** Written when the app is built, and shown under Settings. */
export const Licences = v.array(v.object({ name: v.string(), licence: v.string(), text: v.string() }));
export type Licences = v.InferOutput<typeof Licences>;
