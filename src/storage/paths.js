export const DATA_ROOT = 'data';
export const CACHE_ROOT = 'cache';
export const EXPORT_DIRECTORY = `${CACHE_ROOT}/exports`;
export const BACKUP_DIRECTORY = `${CACHE_ROOT}/backup`;
export const STAGING_DIRECTORY = `${BACKUP_DIRECTORY}/staging`;
export const RESTORE_DIRECTORY = `${CACHE_ROOT}/restore`;

// Relative to a generation's directory.
export const DATABASE_FILE = 'oriai.db';
export const ATTACHMENT_DIRECTORY = 'attachments';
export const COMMIT_MARKER_FILE = 'committed';
export const EXTRACTION_DIRECTORY = 'extracted';
