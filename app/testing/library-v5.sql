-- A library as version 0.1.0 wrote it, with a row in every table. It never changes.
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
);

ALTER TABLE view_states ADD COLUMN page_offset REAL NOT NULL DEFAULT 0;

CREATE TABLE markup_drafts (
  document_id TEXT PRIMARY KEY NOT NULL REFERENCES documents ON DELETE CASCADE,
  markup TEXT NOT NULL
);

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
CREATE INDEX terms_by_text ON terms (text_id);

CREATE TABLE jobs (
  id TEXT PRIMARY KEY NOT NULL,
  kind TEXT NOT NULL,
  input_document_id TEXT NOT NULL,
  input_name TEXT NOT NULL,
  target TEXT,
  level TEXT,
  max_bytes INTEGER,
  server_url TEXT,
  state TEXT NOT NULL,
  progress INTEGER NOT NULL,
  file_key TEXT,
  remote_job_id TEXT,
  result_uri TEXT,
  output_document_id TEXT,
  conversion TEXT,
  compression TEXT,
  error TEXT,
  error_code TEXT,
  restarts INTEGER NOT NULL DEFAULT 0,
  created_at INTEGER NOT NULL
);

CREATE TABLE uploads (
  file_key TEXT PRIMARY KEY NOT NULL,
  server_url TEXT NOT NULL,
  document_id TEXT NOT NULL,
  name TEXT NOT NULL,
  size_bytes INTEGER NOT NULL,
  source_version TEXT NOT NULL,
  purpose TEXT NOT NULL,
  unlocked_uri TEXT,
  remote_job_id TEXT,
  state TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  expires_at INTEGER NOT NULL
);

CREATE TABLE shared_links (
  id TEXT PRIMARY KEY NOT NULL,
  document_id TEXT NOT NULL,
  url TEXT NOT NULL,
  file_key TEXT NOT NULL UNIQUE REFERENCES uploads ON DELETE CASCADE,
  expires_at INTEGER NOT NULL
);

CREATE TABLE scan_sessions (
  id TEXT PRIMARY KEY NOT NULL,
  created_at INTEGER NOT NULL,
  status TEXT NOT NULL,
  layout TEXT NOT NULL
);

CREATE TABLE scan_pages (
  id TEXT PRIMARY KEY NOT NULL,
  session_id TEXT NOT NULL REFERENCES scan_sessions ON DELETE CASCADE,
  image_uri TEXT NOT NULL,
  "order" INTEGER NOT NULL,
  rotation INTEGER NOT NULL,
  crop TEXT,
  filter TEXT NOT NULL,
  is_detected INTEGER NOT NULL,
  detected_crop TEXT
);

CREATE TABLE ocr_tasks (
  document_id TEXT PRIMARY KEY NOT NULL REFERENCES documents ON DELETE CASCADE,
  modified_at INTEGER NOT NULL,
  outcome TEXT NOT NULL,
  turned_pages TEXT NOT NULL
);

CREATE TABLE ocr_pages (
  document_id TEXT NOT NULL REFERENCES ocr_tasks ON DELETE CASCADE,
  page_index INTEGER NOT NULL,
  text TEXT NOT NULL,
  PRIMARY KEY (document_id, page_index)
);

INSERT INTO settings VALUES
  ('theme', '"dark"'), ('installId', '"0123456789abcdef0123456789abcdef"'), ('ocrLanguage', 'null'),
  ('defaultMode', '"single"'), ('serverUrl', '"https://pdf.example.org"');
INSERT INTO documents VALUES
  ('d1', 'app:/documents/Lease%20%C3%A9.pdf', 'Lease é.pdf', 'lease e.pdf', 'lease e.pdf', 5000000000, 3,
   'application/pdf', 'scan', 1, 1700000000001, 1700000000002, NULL);
INSERT INTO view_states VALUES ('d1', 'single', 2, 1.5, 0.25);
INSERT INTO markup_drafts VALUES ('d1', '{"fields":{"name":"A"},"marks":[]}');
INSERT INTO texts VALUES (7, 'd1', 5000000000, 1700000000001, 3, 'read');
INSERT INTO page_texts VALUES (7, 1, 'rent due', 'Rent due');
INSERT INTO terms VALUES ('rent', 7, 1);
INSERT INTO jobs VALUES
  ('j1', 'compress', 'd1', 'Lease é.pdf', NULL, 'strong', 200000, 'https://pdf.example.org', 'failed', 40,
   'k1', 'r1', 'app:/private/results/j1', NULL, NULL, NULL, 'Server unreachable, retry', 'unreachable', 1, 1700000000003);
INSERT INTO uploads VALUES
  ('k1', 'https://pdf.example.org', 'd1', 'Lease é.pdf', 5000000000, '5000000000 1700000000001', 'link',
   NULL, 'r1', 'stored', 1700000000004, 1700000000005);
INSERT INTO shared_links VALUES ('l1', 'd1', 'https://pdf.example.org/s/t1', 'k1', 1700000000005);
INSERT INTO scan_sessions VALUES ('s1', 1700000000006, 'open', 'cards');
INSERT INTO scan_pages VALUES
  ('p1', 's1', 'app:/private/scans/p1', 0, 90, '[[0,0],[1,0],[1,1],[0,0.5]]', 'bw', 1, NULL);
INSERT INTO ocr_tasks VALUES ('d1', 1700000000001, 'replace', '[2]');
INSERT INTO ocr_pages VALUES ('d1', 0, '{"lines":[]}');
PRAGMA user_version = 5;
