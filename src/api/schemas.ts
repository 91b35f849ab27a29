import type { components } from './schema.generated';

export type Schemas = components['schemas'];

export type ErrorBody = Schemas['ErrorResponse'];
export type ServerErrorCode = Schemas['ErrorCode'];
export type NetworkId = Schemas['NetworkId'];
export type User = Schemas['User'];
export type Network = Schemas['Network'];
export type Line = Schemas['Line'];
export type Stop = Schemas['Stop'];
export type Report = Schemas['Report'];
