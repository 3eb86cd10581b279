import { MAX_PAGE_SIZE, type ErrorResponse, type Page } from '@liftline/domain';
import axios, { isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

interface HttpClientOptions {
  apiUrl: string;
  getToken?: () => string;
  onError?: (error: ApiError) => void;
}

function convertToApiError(error: unknown): ApiError {
  // Only the timeout cancels a request.
  if (isCancel(error)) {
    return new ApiError('TIMEOUT');
  }
  if (!isAxiosError<Partial<ErrorResponse> | null>(error)) {
    throw error;
  }
  if (!error.response) {
    return new ApiError('NETWORK_ERROR');
  }
  // A response without the API's error body comes from a proxy or a captive portal.
  const details = error.response.data?.error;
  return new ApiError(details?.code ?? 'SERVICE_UNAVAILABLE', details);
}

export function createHttpClient({ apiUrl, getToken, onError }: HttpClientOptions) {
  const instance = axios.create({
    baseURL: apiUrl,
    // Strict parsing keeps a captive portal's HTML page from passing as a successful response.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });

  async function request<Body>({
    timeout = REQUEST_TIMEOUT_MS,
    ...config
  }: AxiosRequestConfig): Promise<Body> {
    // The native timeout is reported as a network error on Android, and limits only idle time on iOS.
    const abortController = new AbortController();
    const timeoutTimer = setTimeout(() => abortController.abort(), timeout);
    try {
      const authorization = getToken && { Authorization: `Bearer ${getToken()}` };
      const response = await instance.request<Body>({
        ...config,
        headers: { ...config.headers, ...authorization },
        signal: abortController.signal,
      });
      return response.data;
    } catch (error) {
      const apiError = convertToApiError(error);
      onError?.(apiError);
      throw apiError;
    } finally {
      clearTimeout(timeoutTimer);
    }
  }

  async function getAllPages<Item>(
    url: string,
    params: object = {},
    cursor?: string,
  ): Promise<Item[]> {
    const { items, nextCursor } = await request<Page<Item>>({
      url,
      params: { ...params, cursor, limit: MAX_PAGE_SIZE },
    });
    return nextCursor ? [...items, ...(await getAllPages<Item>(url, params, nextCursor))] : items;
  }

  return {
    request,
    getAllPages,
    get: <Body>(url: string, params?: object) => request<Body>({ url, params }),
    post: <Body = void>(url: string, data?: object) => request<Body>({ method: 'POST', url, data }),
    put: <Body = void>(url: string, data: object) => request<Body>({ method: 'PUT', url, data }),
    patch: <Body>(url: string, data: object) => request<Body>({ method: 'PATCH', url, data }),
    delete: (url: string) => request<void>({ method: 'DELETE', url }),
  };
}

export type HttpClient = ReturnType<typeof createHttpClient>;
