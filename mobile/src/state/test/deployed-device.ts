import { onTestFinished } from 'vitest';
import { createHttp } from '../../lib/http';
import { openDevice } from './test-device';

/** A device that follows the deployment to its latest process, and notes what each of its writes was answered. */
export async function openDeployedDevice(deployment, person, options = {}) {
  const answers = [];
  async function http(request) {
    const reply = await createHttp(deployment.url)(request);
    if (request.method !== 'GET') answers.push(reply);
    return reply;
  }
  const device = await openDevice(deployment, person, { ...options, http });
  onTestFinished(device.kill);
  return Object.assign(device, { answers });
}
