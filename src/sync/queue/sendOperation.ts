import type {ApiClient} from '../../services/apiClient';
import {ApiError} from '../../services/ApiError';
import {checkHealth} from '../../services/sync.api';
import type {Schemas} from '../../services/types';
import {getOperationDefinition} from '../operations/registry';
import type {PendingOp, Rejection} from './PendingOp';

export type SendResult =
  | {outcome: 'acknowledged' | 'rejected'; rejection?: Rejection}
  | {outcome: 'unreachable' | 'serverError' | 'throttled' | 'unauthorized'};

export async function sendOperation(
  api: ApiClient,
  operation: PendingOp,
): Promise<SendResult> {
  const {method, path, body} = getOperationDefinition(operation).buildRequest(
    operation.payload,
  );
  const headers = {
    'Idempotency-Key': operation.clientOpId,
    'Occurred-At': operation.createdAt,
  };
  try {
    const response = await api.request({
      method,
      url: path,
      data: body,
      headers,
    });
    return {
      outcome: 'acknowledged',
      rejection: readLineRejection(response.data),
    };
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    // A record that someone else already deleted is what this operation asked for.
    if (method === 'DELETE' && error.code === 'not_found') {
      return {outcome: 'acknowledged'};
    }
    return classifyFailure(api, error);
  }
}

async function classifyFailure(
  api: ApiClient,
  error: ApiError,
): Promise<SendResult> {
  if (error.status === null) {
    const isServerFault = error.code === 'timeout' && (await checkHealth(api));
    return {outcome: isServerFault ? 'serverError' : 'unreachable'};
  }
  if (error.status === 401) {
    return {outcome: 'unauthorized'};
  }
  if (error.status === 429) {
    return {outcome: 'throttled'};
  }
  if (error.status >= 500) {
    return {outcome: 'serverError'};
  }
  const rejection = readLineRejection(error.body) ?? {
    code: error.code,
    field: error.field,
  };
  return {outcome: 'rejected', rejection};
}

function readLineRejection(body: unknown): Rejection | undefined {
  const lines = (body as Partial<Schemas['CheckoutResult']> | null)
    ?.rejectedLines;
  return lines?.length ? {code: 'lines_rejected', lines} : undefined;
}
