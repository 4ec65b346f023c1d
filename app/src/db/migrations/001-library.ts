export const library = `
CREATE TABLE settings (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);

CREATE TABLE documents (
  id TEXT PRIMARY KEY NOT NULL,
  uri TEXT NOT NULL UNIQUE,
  name TEXT NOT NULL,
  folded_name TEXT NOT NULL,
  sort_name TEXT NOT NULL,
  size_bytes INTEGER NOT NULL,
  page_count INTEGER,
  mime_type TEXT NOT NULL,
  source TEXT NOT NULL,
  favourite INTEGER NOT NULL DEFAULT 0,
  modified_at INTEGER NOT NULL,
  last_opened_at INTEGER,
  deleted_at INTEGER
);
CREATE INDEX documents_by_name ON documents (sort_name);
CREATE INDEX documents_by_date ON documents (modified_at);
CREATE INDEX documents_by_size ON documents (size_bytes);

CREATE TABLE view_states (
  document_id TEXT PRIMARY KEY NOT NULL REFERENCES documents ON DELETE CASCADE,
  mode TEXT NOT NULL,
  page INTEGER NOT NULL,
  zoom REAL NOT NULL
)`;
