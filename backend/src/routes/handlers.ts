import type { Route, RouteRequest, RouteResponse, RouteTable } from '@delta/shared/routes/route';
import type { User } from '@delta/shared/schemas/account';
import type { FileReply } from '../services/file.service';

type Caller<R extends Route> = R['access'] extends 'public'
  ? { user: User | undefined }
  : { user: User; sessionId: string };

export type HandlerRequest<R extends Route> = RouteRequest<R> &
  Caller<R> &
  (R['upload'] extends true ? { file: Buffer } : unknown) & {
    /** The `Idempotency-Key`, scoped to the caller and the route. */
    requestKey: string | undefined;
  };

type Reply<R extends Route> = R['response'] extends 'file' ? FileReply : RouteResponse<R>;

/** One function for each route of a table. Access and input are checked before it runs. */
export type Handlers<Table extends RouteTable> = {
  [Name in keyof Table]: (request: HandlerRequest<Table[Name]>) => Reply<Table[Name]> | Promise<Reply<Table[Name]>>;
};
