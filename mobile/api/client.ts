import { AppError, type ErrorBody } from '@billiard-club/core';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { reportAnswered } from '@/stores/connection';
import { serverAddress } from '@/stores/server-store';

const TIMEOUT_MS = 15_000;

interface Credentials {
  token: () => string | null;
  /** The server no longer accepts the current token. */
  onRefused: (error: AppError) => void;
}

export interface RequestOptions extends AxiosRequestConfig {
  /** In place of the current sign-in's token. */
  token?: string;
}

let credentials: Credentials | undefined;

export const setCredentials = (next: Credentials): void => {
  credentials = next;
};

const http = axios.create({ timeout: TIMEOUT_MS, validateStatus: null });

const isErrorBody = (data: unknown): data is ErrorBody =>
  typeof data === 'object' && data !== null && 'code' in data && 'message' in data;

// A Wi-Fi log-in page or a proxy's error page must not pass for the server's answer.
const isFromServer = ({ status, headers, data }: AxiosResponse): boolean =>
  status < 300 ? !String(headers['content-type']).includes('text/html') : isErrorBody(data);

/** Resolves to the answer's body, or throws an `AppError`: `unreachable` when there was no answer. */
export const request = async <Result>(options: RequestOptions): Promise<Result> => {
  const { token = credentials?.token(), headers, ...config } = options;
  const response = await http
    .request<unknown>({
      ...config,
      baseURL: serverAddress(),
      headers: { ...(token ? { Authorization: `Bearer ${token}` } : {}), ...headers },
    })
    .catch((error: unknown) => {
      if (axios.isCancel(error)) throw error;
      return null;
    });

  const answered = response !== null && isFromServer(response);
  reportAnswered(answered);
  if (!answered) {
    throw new AppError(
      'unreachable',
      'Cannot reach the server. Check the connection and try again.',
    );
  }
  if (response.status < 300) return response.data as Result;

  const { code, message, details } = response.data as ErrorBody;
  const error = new AppError(code, message, details);
  // A late answer to an earlier sign-in must not end this one.
  const isCurrent = !!token && token === credentials?.token();
  if (isCurrent && (code === 'signed_out' || code === 'suspended')) credentials?.onRefused(error);
  throw error;
};

const withBody =
  (method: string) =>
  <Result = void>(url: string, data: unknown = {}, options?: RequestOptions): Promise<Result> =>
    request<Result>({ method, url, data, ...options });

export const api = {
  get: <Result>(url: string, params?: object, options?: RequestOptions): Promise<Result> =>
    request<Result>({ url, params, ...options }),
  post: withBody('POST'),
  put: withBody('PUT'),
  patch: withBody('PATCH'),
  delete: <Result = void>(url: string, options?: RequestOptions): Promise<Result> =>
    request<Result>({ method: 'DELETE', url, ...options }),
};

/** Whether the server answers now. Like any request, it updates the connection store. */
export const checkConnection = (): Promise<boolean> =>
  api.get('/health').then(
    () => true,
    () => false,
  );
