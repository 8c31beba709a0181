import * as careLoop from './0001-care-loop';
import * as petFiles from './0002-pet-files';
import * as media from './0003-media';
import * as requestLimits from './0004-request-limits';

export const MIGRATIONS = {
  '0001-care-loop': careLoop,
  '0002-pet-files': petFiles,
  '0003-media': media,
  '0004-request-limits': requestLimits,
};
