export const reader = `
ALTER TABLE view_states ADD COLUMN page_offset REAL NOT NULL DEFAULT 0;

CREATE TABLE markup_drafts (
  document_id TEXT PRIMARY KEY NOT NULL REFERENCES documents ON DELETE CASCADE,
  markup TEXT NOT NULL
)`;
