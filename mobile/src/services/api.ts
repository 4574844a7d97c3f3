import { fillPath, type Route, type RouteInput, type RouteResponse } from '@delta/shared/routes/route';
import { routes, type RouteName, type Routes } from '@delta/shared/routes/table';
import { errorBodySchema, noContent } from '@delta/shared/schemas/common';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { useConnection } from '../store/connection.store';
import { sessionLoaded, setSession, useSession } from '../store/session.store';
import { RequestError } from './RequestError';
import { SERVER_URL } from './serverAddress';

/** A browser's Blob, or a file on the phone. */
export type UploadFile = Blob | { uri: string; name: string; type: string };

export interface CallOptions {
  /** Keep the same key across retries of one creation. */
  idempotencyKey?: string;
  file?: UploadFile;
  onProgress?: (share: number) => void;
  /** For queued work: the call is not made unless this account is still the signed-in one. */
  asUser?: string;
  signal?: AbortSignal;
}

export type Input<Name extends RouteName> = RouteInput<Routes[Name]>;
export type Output<Name extends RouteName> = RouteResponse<Routes[Name]>;

type Call<Name extends RouteName> =
  object extends Input<Name>
    ? (input?: Input<Name>, options?: CallOptions) => Promise<Output<Name>>
    : (input: Input<Name>, options?: CallOptions) => Promise<Output<Name>>;

interface AnyInput {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: object;
}

const SLOW_MS = 4000;
const TIMEOUT_MS = 30_000;
const TRANSFER_TIMEOUT_MS = 300_000;
const LARGE_DOWNLOADS = ['getCatalog', 'getChart', 'exportMe'];

export const http = axios.create({ baseURL: `${SERVER_URL}/api`, validateStatus: null });

/** One function for each route of the table. Each rejects with a `RequestError`. */
export const api = Object.fromEntries(
  Object.keys(routes).map((name) => [
    name,
    (input?: AnyInput, options?: CallOptions) => call(name as RouteName, input, options),
  ]),
) as unknown as { [Name in RouteName]: Call<Name> };

const writeListeners = new Set<(name: RouteName) => void>();

export function onWrite(listener: (name: RouteName) => void): () => void {
  writeListeners.add(listener);
  return () => writeListeners.delete(listener);
}

async function call(name: RouteName, input: AnyInput = {}, options: CallOptions = {}): Promise<unknown> {
  const route: Route = routes[name];
  await sessionLoaded;
  const { user, token } = useSession.getState();
  if (options.asUser && (options.asUser !== user?.id || !token)) throw new RequestError('sign_in_required', 401);

  // Large transfers take long on any link, so only small requests can show that the server is slow.
  const isTransfer = Boolean(route.upload) || LARGE_DOWNLOADS.includes(name);
  const slowTimer = isTransfer ? undefined : setTimeout(() => setOffline(true), SLOW_MS);
  const response = await http
    .request({ ...requestFor(route, input, options, token), timeout: isTransfer ? TRANSFER_TIMEOUT_MS : TIMEOUT_MS })
    .catch(() => undefined)
    .finally(() => clearTimeout(slowTimer));

  const answer = response && answerIn(route, response);
  if (!options.signal?.aborted) setOffline(!answer);
  if (!answer) throw new RequestError('offline');
  if (answer instanceof RequestError) {
    const isOurs = token === useSession.getState().token;
    if (answer.code === 'sign_in_required' && token && isOurs) await setSession({ token: null });
    throw answer;
  }
  if (route.method !== 'GET') for (const listener of writeListeners) listener(name);
  return answer.value;
}

function requestFor(route: Route, input: AnyInput, options: CallOptions, token: string | null): AxiosRequestConfig {
  const { file, idempotencyKey, onProgress, signal } = options;
  const query = Object.entries(input.query ?? {}).map(([key, value]) => [
    key,
    Array.isArray(value) ? value.join(',') || undefined : value,
  ]);
  return {
    method: route.method,
    url: fillPath(route.path, input.params),
    params: Object.fromEntries(query),
    data: file ? multipart(input.body, file) : input.body,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
      // Android needs this said; browsers replace it with one that names the boundary.
      ...(file && { 'Content-Type': 'multipart/form-data' }),
    },
    onUploadProgress: onProgress && (({ progress }) => onProgress(progress ?? 0)),
    signal,
  };
}

function multipart(fields: object | undefined, file: UploadFile): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields ?? {})) {
    if (value !== null && value !== undefined) form.append(name, String(value));
  }
  form.append('file', file as Blob);
  return form;
}

/** Undefined when the reply is not our server's, such as a Wi-Fi login page or a proxy's error. */
function answerIn(route: Route, { status, data }: AxiosResponse): { value: unknown } | RequestError | undefined {
  if (status >= 300) {
    const refusal = errorBodySchema.safeParse(data).data?.error;
    return refusal && status !== 503 ? new RequestError(refusal.code, status, refusal.fields) : undefined;
  }
  if (route.response === noContent) return status === 204 ? { value: undefined } : undefined;
  const parsed = route.response === 'file' ? undefined : route.response.safeParse(data);
  return parsed?.success ? { value: parsed.data } : undefined;
}

function setOffline(offline: boolean): void {
  if (useConnection.getState().offline !== offline) useConnection.setState({ offline });
}
