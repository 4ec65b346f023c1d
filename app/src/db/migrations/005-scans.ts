export const scans = `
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
)`;
