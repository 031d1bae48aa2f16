import * as v from 'valibot';
import { nameSchema } from './fieldSchemas';

export const LANGUAGE_OPTIONS = ['system', 'ja', 'en'];
export const APPEARANCE_OPTIONS = ['system', 'light', 'dark'];

export const DEFAULT_SETTINGS = {
  companyName: '',
  language: 'system',
  appearance: 'system',
  lastBackupAt: null,
  firstChangeSinceBackupAt: null,
  backupReminderDismissedAt: null,
};

/** The settings that the user edits. */
export const preferencesSchema = v.partial(
  v.object({
    companyName: nameSchema,
    language: v.picklist(LANGUAGE_OPTIONS, 'choiceRequired'),
    appearance: v.picklist(APPEARANCE_OPTIONS, 'choiceRequired'),
  }),
);
