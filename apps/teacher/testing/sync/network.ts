import { AxiosError } from 'axios';
import { request as httpRequest } from 'node:http';

/** Takes a request to the server. It does less than axios's own adapter, which would be most of a simulation's time. */
export const deliver = (config) =>
  new Promise((resolve, reject) => {
    const url = new URL(config.url, config.baseURL);
    for (const [name, value] of Object.entries(config.params ?? {})) if (value) url.searchParams.set(name, value);
    const { method, timeout } = config;
    const request = httpRequest(url, { method, timeout, headers: config.headers.toJSON() }, (response) => {
      const { statusCode: status, headers } = response;
      let data = '';
      response.setEncoding('utf8').on('data', (chunk) => (data += chunk));
      response.on('end', () => resolve({ status, statusText: '', headers, data, config }));
    });
    request.on('timeout', () => request.destroy());
    request.on('error', ({ message, code }) => reject(new AxiosError(message, code, config))).end(config.data);
  });

// A network is a function from a request to its response.

export const offline = (request) => Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK', request));

export const losesReply = (request) => deliver(request).then(() => offline(request));

/** Something other than our server answers. */
export const answers =
  (status, body, type = typeof body === 'string' ? 'text/html' : 'application/json') =>
  async (request) => ({
    status,
    statusText: '',
    headers: { 'content-type': type },
    data: typeof body === 'string' ? body : JSON.stringify(body),
    config: request,
  });

export const captivePortal = answers(200, '<!doctype html><title>Wi-Fi</title><p>Accept the terms to go on');

/** `fault` for requests to `path`, and a sound network for the rest. */
export const at = (path, fault) => (request) => (request.url === path ? fault(request) : deliver(request));
