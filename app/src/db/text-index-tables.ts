// An inverted index in plain tables, because SQLite's full-text search is missing in the browser.
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** How far one version of a file has been read. */
export const texts = sqliteTable('texts', {
  id: integer().primaryKey(),
  documentId: text().notNull(),
  sizeBytes: integer().notNull(),
  modifiedAt: integer().notNull(),
  pagesRead: integer().notNull(),
  state: text({ enum: ['reading', 'read', 'unreadable'] }).notNull(),
});

export const pageTexts = sqliteTable('page_texts', {
  textId: integer().notNull(),
  page: integer().notNull(),
  folded: text().notNull(),
  text: text().notNull(),
});

export const terms = sqliteTable('terms', {
  term: text().notNull(),
  textId: integer().notNull(),
  firstPage: integer().notNull(),
});
