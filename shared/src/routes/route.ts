import type * as z from 'zod';

/** Who may call a route at all. Whether a record is theirs is its service's question. */
export type Access = 'public' | 'user' | 'moderator';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Under `/api`. */
  path: string;
  access: Access;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body is multipart, with one part called `file` beside the fields of `body`. */
  upload?: true;
  /** Answers 201 and honours `Idempotency-Key`. */
  creates?: true;
  response: z.ZodType | 'file';
}

export type RouteTable = Record<string, Route>;

type Part = 'params' | 'query' | 'body';

/** What a caller passes. */
export type RouteInput<R extends Route> = {
  [P in keyof R & Part]: R[P] extends z.ZodType ? z.input<R[P]> : never;
};

/** The same, once validated. */
export type RouteRequest<R extends Route> = {
  [P in keyof R & Part]: R[P] extends z.ZodType ? z.output<R[P]> : never;
};

export type RouteResponse<R extends Route> = R['response'] extends z.ZodType ? z.output<R['response']> : never;

export function fillPath(path: string, params: Record<string, string> = {}): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
}
