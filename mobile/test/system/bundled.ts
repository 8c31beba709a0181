// The files that the config plugin puts into the native projects.
import { readdirSync } from 'node:fs';
import path from 'node:path';

const filesIn = (folder) => readdirSync(path.join(__dirname, '../..', folder));

export const SOUND_FILES = filesIn('public/sounds');
export const DRAWABLE_FILES = filesIn('assets').filter((file) => file.endsWith('.xml'));
