import { AxiosError } from 'axios';
import { transport } from '../services/api/transport';

export const backend = globalThis.backend;

/** What lies between the app and the backend. It is put right after each test. */
export const network = {
  down: false,
  /** The next request that matches, such as `POST /orders`, takes effect and gets no reply. */
  loseReplyTo: undefined as RegExp | undefined,
  /** Every request so far, as `METHOD /path?query`. */
  requests: [] as string[],
};

transport.defaults.adapter = async (config) => {
  const url = transport.getUri({ ...config, baseURL: '' });
  const method = config.method.toUpperCase();
  const silence = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  network.requests.push(`${method} ${url}`);
  if (network.down) throw silence;

  const payload = typeof config.data === 'object' ? Buffer.from(config.data) : config.data;
  const reply = await backend.server.inject({
    method,
    url,
    payload,
    headers: config.headers.toJSON(true),
  });
  if (network.loseReplyTo?.test(`${method} ${url}`)) {
    network.loseReplyTo = undefined;
    throw silence;
  }

  const data =
    config.responseType === 'arraybuffer' ? new Uint8Array(reply.rawPayload).buffer : reply.body;
  const response = {
    status: reply.statusCode,
    statusText: '',
    headers: reply.headers,
    data,
    config,
  };
  if (reply.statusCode < 400) return response;
  throw new AxiosError('Refused', AxiosError.ERR_BAD_REQUEST, config, undefined, response);
};
