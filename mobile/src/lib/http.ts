import axios from 'axios';
import type { Http } from '@/state/ports';

const DEFAULT_TIMEOUT = 10_000;

export function createHttp(baseURL: string): Http {
  const client = axios.create({ baseURL, validateStatus: null });
  return async ({ method, path, body, headers, signal, timeout = DEFAULT_TIMEOUT }) => {
    const { status, data } = await client.request<unknown>({ method, url: path, data: body, headers, signal, timeout });
    return { status, body: data };
  };
}
