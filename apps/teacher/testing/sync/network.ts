import axios, { AxiosError } from 'axios';

const http = axios.getAdapter('http');

/** Takes a request to the server. */
export const deliver = (request) =>
  http({ ...request, proxy: false, maxRedirects: 0 }).then((response) => ({ ...response, config: request }));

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
