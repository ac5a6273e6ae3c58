import { LIMITS, pathOf, type Route, type RouteResponse } from '@kith/protocol';
import axios from 'axios';
import { FailureError, toFailure } from './failure';

export interface RequestInput {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

interface Target {
  address: string;
  token?: string;
  signal?: AbortSignal;
  timeoutMs?: number;
}

const client = axios.create({ transitional: { clarifyTimeoutError: true } });

/** One HTTP exchange. It rejects with a FailureError. */
export async function request<R extends Route>(
  route: R,
  { params, query, body }: RequestInput,
  { address, token, signal, timeoutMs = LIMITS.requestTimeoutMs }: Target,
): Promise<RouteResponse<R>> {
  try {
    const { data } = await client.request({
      method: route.method,
      url: address + pathOf(route, params as object | undefined),
      params: query,
      data: body,
      headers: {
        Authorization: token && `Bearer ${token}`,
        // Left alone, axios labels an absent body as a form.
        'Content-Type': body === undefined ? false : 'application/json',
      },
      timeout: timeoutMs,
      signal,
    });
    if (!route.response) return undefined as RouteResponse<R>;
    // A captive portal answers 200 with a page.
    if (typeof data !== 'object') throw new FailureError('unavailable');
    return data;
  } catch (error) {
    throw new FailureError(toFailure(error));
  }
}
