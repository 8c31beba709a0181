// The encrypted files under DATA_DIR/media. A file never changes once it has its name.
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Services } from '../services';

type Disk = Pick<Services, 'settings' | 'cipher'>;

export const mediaFolder = (dataDir: string): string => path.join(dataDir, 'media');
export const mediaFile = (dataDir: string, file: string): string => path.join(mediaFolder(dataDir), file);

const pathOf = ({ settings }: Disk, file: string): string => mediaFile(settings.dataDir, file);
const draftOf = (disk: Disk, file: string): string => `${pathOf(disk, file)}.part`;

export async function syncFolder(folder: string): Promise<void> {
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

/** Once this resolves, the file outlasts a power cut. */
export async function writeMediaFile(disk: Disk, file: string, bytes: Buffer): Promise<void> {
  const { dataDir } = disk.settings;
  if (await mkdir(mediaFolder(dataDir), { recursive: true, mode: 0o700 })) await syncFolder(dataDir);
  await writeFile(draftOf(disk, file), disk.cipher.sealFile(bytes), { mode: 0o600, flush: true });
  await rename(draftOf(disk, file), pathOf(disk, file));
  await syncFolder(mediaFolder(dataDir));
}

export const readMediaFile = async (disk: Disk, file: string): Promise<Buffer> =>
  disk.cipher.openFile(await readFile(pathOf(disk, file)));

export async function removeMediaFile(disk: Disk, file: string): Promise<void> {
  await rm(draftOf(disk, file), { force: true });
  await rm(pathOf(disk, file), { force: true });
}
