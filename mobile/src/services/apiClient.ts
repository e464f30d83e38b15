import {
  encodeRequest,
  type ErrorBody,
  type RouteInput,
  type RouteName,
  type RouteOutput,
  ROUTES,
} from '@kikir/common';
import axios, { type AxiosAdapter, type AxiosRequestConfig } from 'axios';
import type { PickedPhoto } from '../device/types';
import { RequestError, toRequestError } from './requestError';

/** The app's only REST client. Every method rejects with a RequestError. */
export interface ApiClient {
  call<Name extends RouteName>(
    name: Name,
    input: RouteInput<Name>,
  ): Promise<RouteOutput<Name>>;
  uploadMeme(
    photo: PickedPhoto,
    input: Required<RouteInput<'uploadMeme'>>,
    onProgress: (fraction: number) => void,
  ): Promise<RouteOutput<'uploadMeme'>>;
  /** Resolves if the server still serves the image. */
  checkImage(imageUrl: string): Promise<void>;
}

interface ApiClientOptions {
  serverUrl: string;
  httpAdapter: AxiosAdapter | undefined;
  token?: string;
  onUnauthenticated?: () => void;
}

const REQUEST_TIMEOUT_MS = 12_000;
const UPLOAD_TIMEOUT_MS = 180_000;

export function createApiClient({
  serverUrl,
  httpAdapter,
  token,
  onUnauthenticated,
}: ApiClientOptions): ApiClient {
  const http = axios.create({
    baseURL: serverUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: null,
  });

  async function sendRequest<Output>(
    config: AxiosRequestConfig,
  ): Promise<Output> {
    const { status, data } = await http.request<unknown>(config).catch(() => {
      throw new RequestError('unreachable');
    });
    if (status < 300) {
      return (status === 204 ? undefined : data) as Output;
    }
    const error = toRequestError(
      status,
      data as Partial<ErrorBody> | undefined,
    );
    if (error.code === 'unauthenticated') {
      onUnauthenticated?.();
    }
    throw error;
  }

  return {
    call(name, input) {
      const { method, path, query, body } = encodeRequest(ROUTES[name], input);
      return sendRequest({ method, url: path, params: query, data: body });
    },
    uploadMeme(photo, { caption, category }, onProgress) {
      const form = new FormData();
      form.append('caption', caption);
      form.append('category', category);
      form.append('image', photo.formPart);
      return sendRequest({
        method: ROUTES.uploadMeme.method,
        url: ROUTES.uploadMeme.path,
        data: form,
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
      });
    },
    checkImage: imageUrl => sendRequest({ method: 'head', url: imageUrl }),
  };
}
