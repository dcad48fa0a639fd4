import type { Locale } from '@tasmee/rules';
import axios, {
  isAxiosError,
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import { Refused, Unreachable } from '../failures';
import type { Send } from './request';

const TIMEOUT_MS = 15_000;

export interface Connection {
  serverUrl: string;
  locale: () => Locale;
  /** Stands between the app and the network in tests. */
  adapter?: AxiosAdapter;
}

export interface Credentials {
  accessToken: () => string;
  /** Resolves once `stale` has been replaced. */
  renew: (stale: string) => Promise<void>;
}

const isProblem = (body: unknown): body is Refused['problem'] =>
  typeof body === 'object' && body !== null && 'code' in body && 'message' in body;

/** A request for a file gets its refusal as bytes too. */
function problemIn({ data, config, headers }: AxiosResponse<unknown>) {
  const isUnread = config.responseType === 'arraybuffer' && String(headers['content-type']).includes('json');
  const body: unknown = isUnread ? JSON.parse(new TextDecoder().decode(data as ArrayBuffer)) : data;
  return isProblem(body) ? body : null;
}

function bodyOf(response: AxiosResponse<unknown>): unknown {
  const { status, data, config, headers } = response;
  if (status >= 300) {
    const problem = problemIn(response);
    throw problem ? new Refused(problem, status) : new Unreachable();
  }
  const isOurs = config.responseType
    ? !String(headers['content-type']).includes('html')
    : status === 202 || status === 204 || (typeof data === 'object' && data !== null);
  if (!isOurs) throw new Unreachable();
  return data;
}

function createHttp({ serverUrl, locale, adapter }: Connection, credentials?: Credentials) {
  const http = axios.create({
    baseURL: serverUrl,
    timeout: TIMEOUT_MS,
    validateStatus: null,
    ...(adapter && { adapter }),
  });
  const sentWith = new WeakMap<object, string>();

  http.interceptors.request.use((config) => {
    config.headers.set('X-Locale', locale());
    if (credentials) {
      sentWith.set(config, credentials.accessToken());
      config.headers.setAuthorization(`Bearer ${credentials.accessToken()}`);
    }
    return config;
  });

  http.interceptors.response.use(async (response) => {
    const config: InternalAxiosRequestConfig & { renewed?: boolean } = response.config;
    const stale = sentWith.get(config);
    if (response.status !== 401 || !credentials || !stale || config.renewed) return response;
    await credentials.renew(stale);
    return http.request(Object.assign(config, { renewed: true }));
  });

  return http;
}

/** Resolves to a reply's body, and fails with `Refused` or `Unreachable`. */
export function createSend(connection: Connection, credentials?: Credentials): Send {
  let http: AxiosInstance | undefined;
  return async <Reply>(config: Parameters<Send>[0]) => {
    // Made at the first call, so that the start does not wait for axios to load.
    http ??= createHttp(connection, credentials);
    try {
      return bodyOf(await http.request(config)) as Reply;
    } catch (error) {
      throw isAxiosError(error) ? new Unreachable(error.code) : error;
    }
  };
}
