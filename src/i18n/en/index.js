import { backup, databaseError, restore } from './backup';
import {
  caseActions,
  caseDetail,
  chart,
  pdfPreview,
  timeline,
} from './caseDetail';
import { caseList, eventSearch } from './caseList';
import { common } from './common';
import { errors } from './errors';
import { attachments, eventDetail, eventForm } from './events';
import { agreementForm, caseForm, draft } from './forms';
import { record } from './record';
import { report } from './report';
import { settings, spreadsheet } from './settings';

export const en = {
  agreementForm,
  attachments,
  backup,
  caseActions,
  caseDetail,
  caseForm,
  caseList,
  chart,
  common,
  databaseError,
  draft,
  errors,
  eventDetail,
  eventForm,
  eventSearch,
  pdfPreview,
  record,
  report,
  restore,
  settings,
  spreadsheet,
  timeline,
};
