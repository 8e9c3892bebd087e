import type { Language } from '@tonkla/domain/language';
import { create as createAxios, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { ApiError, hasStatus, toApiError } from './apiError';

const REQUEST_TIMEOUT_MS = 10_000;
const MAX_TAGGED_RESPONSE_COUNT = 30;

type ApiRequest = Pick<AxiosRequestConfig<unknown>, 'method' | 'url' | 'params' | 'data'>;

/** The access tokens of one sign-in. */
export interface TokenSource {
  /** Refreshes first if there is no token, or if the current one is `rejectedToken`. */
  getAccessToken(rejectedToken?: string): Promise<string>;
}

interface HttpClientOptions {
  baseUrl: string;
  getLanguage(): Language;
  getTokenSource(): TokenSource | undefined;
}

export interface HttpClient {
  getUrl(request: ApiRequest): string;
  sendPublic<Data>(request: ApiRequest): Promise<Data>;
  /** A conditional GET: an unchanged resource costs a 304 and resolves to the previous data. */
  sendPoll<Data>(request: ApiRequest): Promise<Data>;
  /** Retries once after a 401. Rejects if the sign-in ends before the response arrives. */
  sendAsMember<Data = void>(request: ApiRequest): Promise<Data>;
}

export function createHttpClient({ baseUrl, getLanguage, getTokenSource }: HttpClientOptions): HttpClient {
  const axios = createAxios({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: (status) => status < 300 || status === 304,
  });
  const taggedResponsesByUrl = new Map<string, { etag: string; data: unknown }>();

  async function sendRequest<Data>(
    request: ApiRequest,
    headers: Record<string, string> = {},
  ): Promise<AxiosResponse<Data>> {
    try {
      return await axios.request<Data>({ ...request, headers: { 'Accept-Language': getLanguage(), ...headers } });
    } catch (error) {
      throw toApiError(error);
    }
  }

  return {
    getUrl: (request) => axios.getUri(request),

    async sendPublic<Data>(request: ApiRequest) {
      return (await sendRequest<Data>(request)).data;
    },

    async sendPoll<Data>(request: ApiRequest) {
      const url = axios.getUri(request);
      const previous = taggedResponsesByUrl.get(url);
      const { status, headers, data } = await sendRequest<Data>(
        request,
        previous && { 'If-None-Match': previous.etag },
      );
      if (status === 304) return previous?.data as Data;

      if (taggedResponsesByUrl.size >= MAX_TAGGED_RESPONSE_COUNT) taggedResponsesByUrl.clear();
      if (typeof headers.etag === 'string') taggedResponsesByUrl.set(url, { etag: headers.etag, data });
      return data;
    },

    async sendAsMember<Data>(request: ApiRequest) {
      const tokenSource = getTokenSource();
      const sessionEndedError = new ApiError(401, 'session_ended');
      if (!tokenSource) throw sessionEndedError;

      const sendWithToken = (token: string): Promise<AxiosResponse<Data>> =>
        sendRequest(request, { Authorization: `Bearer ${token}` });
      const accessToken = await tokenSource.getAccessToken();
      const response = await sendWithToken(accessToken).catch(async (error: unknown) => {
        if (!hasStatus(error, 401) || getTokenSource() !== tokenSource) throw error;
        return sendWithToken(await tokenSource.getAccessToken(accessToken));
      });
      if (getTokenSource() !== tokenSource) throw sessionEndedError;
      return response.data;
    },
  };
}
