import * as v from 'valibot';

export const Target = v.picklist(['docx', 'xlsx', 'pptx']);
export type Target = v.InferOutput<typeof Target>;

export const Level = v.picklist(['low', 'medium', 'strong']);
export type Level = v.InferOutput<typeof Level>;

/** What the user should know about a converted file. Pages count from 1. */
export const ConversionReport = v.object({
  pageCount: v.number(),
  ocrPages: v.array(v.number()),
  doubtfulPages: v.array(v.number()),
  notices: v.array(v.picklist(['no-table'])),
});
export type ConversionReport = v.InferOutput<typeof ConversionReport>;
