import { errors } from './errors';
import { record } from './record';
import { report } from './report';

export const ja = { errors, record, report };
