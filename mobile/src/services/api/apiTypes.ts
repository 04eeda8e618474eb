import type { AxiosRequestConfig, AxiosResponse } from 'axios';

import type { paths } from './schema.generated';

export type HttpMethod = 'get' | 'head' | 'post' | 'put' | 'delete';

/** The paths that the OpenAPI file declares for Method. */
type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path] extends Record<Method, object> ? Path : never;
}[keyof paths];

type PathOption<Operation> = Operation extends { parameters: { path: infer Values } }
  ? { pathParameters: Values }
  : { pathParameters?: never };

type QueryOption<Operation> = Operation extends { parameters: { query?: infer Values } }
  ? { query?: Values }
  : never;

type GzipBody<Operation> = Operation extends {
  requestBody: { content: { 'application/gzip': string } };
}
  ? ArrayBuffer
  : never;

/** A body that is not JSON is sent as bytes. */
type BodyOption<Operation> = Operation extends { requestBody?: never }
  ? { body?: never }
  : Operation extends { requestBody?: { content: { 'application/json': infer Body } } }
    ? { body: Body | GzipBody<Operation> }
    : { body: ArrayBuffer | Uint8Array };

export type TransportOptions = Omit<AxiosRequestConfig, 'method' | 'url' | 'params' | 'data'>;

type RequestOptions<Operation> = PathOption<Operation> &
  QueryOption<Operation> &
  BodyOption<Operation> &
  TransportOptions;

/** The options can be omitted only when none of them is required. */
type OptionsArgument<Options> = object extends Options ? [options?: Options] : [options: Options];

type SuccessResponse<Operation> = Operation extends { responses: infer Responses }
  ? Responses[keyof Responses & (200 | 201)]
  : never;

type JsonBody<Response> = Response extends { content: { 'application/json': infer Body } }
  ? Body
  : unknown;

export type SendRequest<Method extends HttpMethod> = <Path extends ApiPath<Method>>(
  path: Path,
  ...options: OptionsArgument<RequestOptions<paths[Path][Method]>>
) => Promise<AxiosResponse<JsonBody<SuccessResponse<paths[Path][Method]>>>>;
