import * as careLoop from './0001-care-loop';
import * as petFiles from './0002-pet-files';
import * as media from './0003-media';
import * as accounts from './0004-accounts';
import * as indexes from './0005-indexes';

export const MIGRATIONS = {
  '0001-care-loop': careLoop,
  '0002-pet-files': petFiles,
  '0003-media': media,
  '0004-accounts': accounts,
  '0005-indexes': indexes,
};
