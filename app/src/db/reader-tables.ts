import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Filling and signing that has not yet been saved as a copy. */
export const markupDrafts = sqliteTable('markup_drafts', {
  documentId: text().primaryKey(),
  markup: text({ mode: 'json' }).notNull(),
});
