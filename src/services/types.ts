import type {components} from './schema.generated';

/** The API's request and response bodies, by their names in the OpenAPI file. */
export type Schemas = components['schemas'];

export interface Page<Result> {
  results: Result[];
  nextCursor: string | null;
}
