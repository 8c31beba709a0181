// The files that the config plugin puts into the native projects.
import { readdirSync } from 'node:fs';
import path from 'node:path';

export const MOBILE = path.dirname(require.resolve('../../package.json'));

const filesIn = (folder) => readdirSync(path.join(MOBILE, folder));

export const SOUND_FILES = filesIn('public/sounds');
export const DRAWABLE_FILES = filesIn('assets').filter((file) => file.endsWith('.xml'));
