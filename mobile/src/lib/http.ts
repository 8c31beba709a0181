import axios, { type AxiosRequestConfig } from 'axios';
import type { FormPart, Http } from '@/state/ports';

const DEFAULT_TIMEOUT = 10_000;

function formWith(file: FormPart): FormData {
  const form = new FormData();
  form.append('file', file as Blob);
  return form;
}

const READ_BYTES: AxiosRequestConfig = {
  responseType: 'arraybuffer',
  transformResponse: (data: ArrayBuffer, _headers, status): unknown =>
    status === 200 ? new Uint8Array(data) : JSON.parse(new TextDecoder().decode(data)),
};

export function createHttp(baseURL: string): Http {
  const client = axios.create({ baseURL, validateStatus: null });
  return async ({ method, path, body, file, expectsBytes, headers, signal, timeout = DEFAULT_TIMEOUT }) => {
    const { status, data } = await client.request<unknown>({
      method,
      url: path,
      data: file ? formWith(file) : body,
      headers,
      signal,
      timeout,
      ...(expectsBytes && READ_BYTES),
    });
    return { status, body: data };
  };
}
