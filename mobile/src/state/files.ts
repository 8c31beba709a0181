import type { Backend } from './backend';
import type { Device } from './device';
import type { Queue } from './queue';

export type Files = object;

export function createFiles(
  _device: Device,
  _backend: Backend,
  _queue: Queue,
  _sendQueue: () => Promise<unknown>,
): Files {
  return {};
}
