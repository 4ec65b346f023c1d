export const textIndex = `
CREATE TABLE texts (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  document_id TEXT NOT NULL UNIQUE REFERENCES documents ON DELETE CASCADE,
  size_bytes INTEGER NOT NULL,
  modified_at INTEGER NOT NULL,
  pages_read INTEGER NOT NULL,
  state TEXT NOT NULL
);

CREATE TABLE page_texts (
  text_id INTEGER NOT NULL REFERENCES texts ON DELETE CASCADE,
  page INTEGER NOT NULL,
  folded TEXT NOT NULL,
  text TEXT NOT NULL,
  PRIMARY KEY (text_id, page)
);

CREATE TABLE terms (
  term TEXT NOT NULL,
  text_id INTEGER NOT NULL REFERENCES texts ON DELETE CASCADE,
  first_page INTEGER NOT NULL,
  PRIMARY KEY (term, text_id)
) WITHOUT ROWID;
CREATE INDEX terms_by_text ON terms (text_id)`;
