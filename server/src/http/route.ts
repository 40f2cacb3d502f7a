import type { Readable } from 'node:stream';
import type { Access, FundAccess } from '@philanthropy/core/api/access';
import type { Endpoint, FileOutput } from '@philanthropy/core/api/endpoint';
import type { RenderedJson } from '../db/rendered-json';
import type { CallerContext, FundContext, PublicContext } from '../services';

export interface FileResponse {
  /** Never holds the name of a member or a fund. */
  fileName: string;
  body: Buffer | Readable | string;
}

type ContextFor<Who extends Access> = Who extends 'anyone'
  ? PublicContext
  : Who extends FundAccess
    ? FundContext
    : CallerContext;

type Result<Output> = Output extends FileOutput
  ? FileResponse
  : keyof Output extends never
    ? void
    : Output | RenderedJson<Output>;

export interface Route {
  endpoint: Endpoint;
  handle(context: PublicContext | CallerContext | FundContext, input: unknown): Promise<unknown>;
}

/** Binds a use case to its endpoint. The types of its context, input and result follow from it. */
export function defineRoute<Input, Output, Who extends Access>(
  endpoint: Endpoint<Input, Output, Who>,
  handle: NoInfer<(context: ContextFor<Who>, input: Input) => Promise<Result<Output>>>,
): Route {
  return { endpoint, handle };
}
