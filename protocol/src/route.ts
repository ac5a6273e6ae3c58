import type * as v from 'valibot';

/** One HTTP call. The server, the app's client and the OpenAPI file all read it. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /**
   * `public` needs no sign-in. `download` also takes the browser's cookie, for
   * `<img>`, `<video>` and links. By default a call needs the bearer token.
   */
  auth?: 'public' | 'download';
  /** It carries or processes a file, so like a download it has no limit on its time. */
  upload?: true;
  /** It waits for the SMS gateway or the mail server. */
  sendsCode?: true;
  params?: v.GenericSchema;
  query?: v.GenericSchema;
  body?: v.GenericSchema;
  /** Absent when the answer is empty or is not JSON. */
  response?: v.GenericSchema;
}

type Part = 'params' | 'query' | 'body';

/** What a caller passes. */
export type RouteInput<R extends Route> = {
  [K in Part & keyof R]: R[K] extends v.GenericSchema
    ? v.InferInput<R[K]>
    : never;
};

/** What a handler gets, once checked. */
export type RouteRequest<R extends Route> = {
  [K in Part & keyof R]: R[K] extends v.GenericSchema
    ? v.InferOutput<R[K]>
    : never;
};

export type RouteResponse<R extends Route> = R extends {
  response: infer S extends v.GenericSchema;
}
  ? v.InferOutput<S>
  : void;

export type RouteTable = Record<string, Route>;

export const pathOf = (route: Route, params: object = {}): string =>
  route.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent((params as Record<string, string>)[name] ?? ''),
  );
