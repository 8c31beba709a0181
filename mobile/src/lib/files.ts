import type { FileStore } from '@/state/ports';

export const files: FileStore = {};
