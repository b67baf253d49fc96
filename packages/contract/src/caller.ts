import axios from 'axios';
import { toCallFailure } from './callFailure';
import {
  isFileReply,
  type CallInput,
  type CallReply,
  type RouteGroup,
  type RouteSpec,
} from './route';
import { routeTable, type RouteName, type RouteTable } from './routeTable';

export const CALL_TIMEOUT_MS = 15_000;

export interface CallerOptions {
  baseUrl: string;
  getToken?: () => string | null;
  /** Gets the refused token, so that a late 401 cannot sign out whoever signed in since. */
  onSessionGone?: (token: string) => void;
  timeoutMs?: number;
}

type Call<Route extends RouteSpec> =
  object extends CallInput<Route>
    ? (input?: CallInput<Route>) => Promise<CallReply<Route>>
    : (input: CallInput<Route>) => Promise<CallReply<Route>>;

export type CallerOf<Table extends RouteGroup> = { [Name in keyof Table]: Call<Table[Name]> };
export type Caller = CallerOf<RouteTable>;
export type InputOf<Name extends RouteName> = CallInput<RouteTable[Name]>;
export type ReplyOf<Name extends RouteName> = CallReply<RouteTable[Name]>;

interface AnyInput {
  params?: Record<string, string | number>;
  query?: object;
  headers?: Record<string, string>;
  body?: unknown;
  signal?: AbortSignal;
}

export function fillPath(path: string, params: AnyInput['params'] = {}): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
}

/** One function for each route of the table. Each throws only `CallFailure`. */
export function callerOf<Table extends RouteGroup>(
  table: Table,
  options: CallerOptions,
): CallerOf<Table> {
  const http = axios.create({
    baseURL: options.baseUrl,
    timeout: options.timeoutMs ?? CALL_TIMEOUT_MS,
    paramsSerializer: { indexes: null },
    // A 200 that is not JSON must fail, and a timeout must be told from a dropped connection.
    transitional: { silentJSONParsing: false, clarifyTimeoutError: true },
  });

  async function call(route: RouteSpec, input: AnyInput = {}): Promise<unknown> {
    const token = options.getToken?.();
    const isUpload = input.body instanceof Uint8Array;
    try {
      const { data } = await http.request<ArrayBuffer>({
        method: route.method,
        url: fillPath(route.path, input.params),
        params: input.query,
        // axios sends a view's whole buffer, so the view is copied into one of its own.
        data: isUpload ? new Uint8Array(input.body as Uint8Array).buffer : input.body,
        signal: input.signal,
        responseType: isFileReply(route.reply) ? 'arraybuffer' : 'json',
        headers: {
          ...input.headers,
          ...(token && { authorization: `Bearer ${token}` }),
          'content-type':
            input.body !== undefined && `application/${isUpload ? 'octet-stream' : 'json'}`,
        },
      });
      return isFileReply(route.reply) ? new Uint8Array(data) : data;
    } catch (error) {
      const failure = toCallFailure(error);
      if (failure.status === 401 && token) options.onSessionGone?.(token);
      throw failure;
    }
  }

  const calls = Object.entries(table).map(([name, route]) => [
    name,
    (input?: AnyInput) => call(route, input),
  ]);
  return Object.fromEntries(calls) as CallerOf<Table>;
}

export function createCaller(options: CallerOptions): Caller {
  return callerOf(routeTable, options);
}
