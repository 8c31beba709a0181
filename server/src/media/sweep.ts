import type { Services } from '../services';

export async function sweepMedia(_services: Services): Promise<void> {}
