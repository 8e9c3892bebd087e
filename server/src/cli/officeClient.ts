import { SecureUrlSchema } from '@tonkla/domain/schemas/common';
import {
  OfficeErrorResponseSchema,
  OfficeWriteResultSchema,
  type OfficeWriteResult,
  type RecordIssue,
} from '@tonkla/domain/schemas/office';
import { z } from 'zod';

export const OfficeSettingsSchema = z.object({ API_URL: SecureUrlSchema, OFFICE_KEY: z.string() });

/** The server refused a request. `issues` names the records at fault, if any. */
export class OfficeRefusal extends Error {
  constructor(
    message: string,
    readonly statusCode: number,
    readonly issues: RecordIssue[] = [],
  ) {
    super(message);
  }
}

export interface OfficeClient {
  /** `path` is relative to `/office`. Resolves to the parsed response body, if there is one. */
  sendRequest(method: 'GET' | 'POST' | 'PUT' | 'DELETE', path: string, body?: unknown): Promise<unknown>;
  putRecords(kind: string, records: unknown[], dryRun?: boolean): Promise<OfficeWriteResult>;
  withdrawRecords: OfficeClient['putRecords'];
}

export function createOfficeClient({ API_URL, OFFICE_KEY }: z.infer<typeof OfficeSettingsSchema>): OfficeClient {
  const sendRequest: OfficeClient['sendRequest'] = async (method, path, body) => {
    const response = await fetch(`${API_URL.replace(/\/$/, '')}/office${path}`, {
      method,
      headers: { authorization: `Bearer ${OFFICE_KEY}`, 'content-type': 'application/json', 'accept-language': 'en' },
      body: JSON.stringify(body),
    }).catch((error: Error) => {
      const { code } = (error.cause ?? {}) as NodeJS.ErrnoException;
      throw new Error(`No response from API_URL ${API_URL} (${code ?? error.message})`);
    });

    const isJson = response.headers.get('content-type')?.includes('json');
    const responseBody: unknown = isJson ? await response.json() : undefined;
    if (response.ok) return responseBody;
    const { data: refusal } = OfficeErrorResponseSchema.safeParse(responseBody);
    throw new OfficeRefusal(refusal?.message ?? `HTTP status ${response.status}`, response.status, refusal?.issues);
  };

  const createRecordSender =
    (method: 'PUT' | 'DELETE'): OfficeClient['putRecords'] =>
    async (kind, records, dryRun = false) =>
      OfficeWriteResultSchema.parse(await sendRequest(method, `/${kind}?dryRun=${dryRun}`, records));

  return { sendRequest, putRecords: createRecordSender('PUT'), withdrawRecords: createRecordSender('DELETE') };
}
