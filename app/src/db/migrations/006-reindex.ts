/** Pages were stored only as far as their first NUL. With no date, each text counts as outdated and is read again. */
export const reindex = 'UPDATE texts SET modified_at = -1';
