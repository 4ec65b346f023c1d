export const jobs = `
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
)`;
