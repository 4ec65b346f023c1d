import { toJsonSchema } from '@valibot/to-json-schema';
import type * as v from 'valibot';
import * as http from '#contract/http';
import { OcrLanguageCode } from '#contract/ocr-languages';

const schema = (of: v.GenericSchema) => toJsonSchema(of, { target: 'openapi-3.0', ignoreActions: ['trim'] });
const json = (of: v.GenericSchema) => ({ content: { 'application/json': { schema: schema(of) } } });
const binary = (type: string) => ({ content: { [type]: { schema: { type: 'string', format: 'binary' } } } });
const inPath = (name: string, of: v.GenericSchema = http.Key) => [
  { name, in: 'path', required: true, schema: schema(of) },
];
const header = (name: string, description: string, required = true) => ({
  name,
  in: 'header',
  description,
  required,
  schema: { type: 'string' },
});

function operation(summary: string, responses: Record<number, object>, rest: object = {}) {
  return { summary, ...rest, responses: { ...responses, default: { $ref: '#/components/responses/Error' } } };
}

const tus = header('Tus-Resumable', '1.0.0');
const installId = header(http.INSTALL_ID_HEADER, 'Used only for rate limits', false);
const chunk = binary('application/offset+octet-stream');
const download = {
  200: { description: 'The file, as an attachment', ...binary('application/octet-stream') },
  206: { description: 'The range asked for' },
};

export const openApiDocument = {
  openapi: '3.0.3',
  info: { title: 'PDF Reader Converter', version: '1' },
  components: { responses: { Error: { description: 'A refusal or failure', ...json(http.ErrorReply) } } },
  paths: {
    '/files': {
      post: operation(
        'Start a tus 1.0 upload; the last segment of Location is the fileKey',
        {
          201: {
            description: 'Created; has a body if the request held the whole file',
            ...json(http.UploadReply),
          },
        },
        {
          parameters: [
            tus,
            header('Upload-Length', 'Size in bytes'),
            header(http.IDEMPOTENCY_HEADER, '32 random hexadecimal digits; repeats share one upload', false),
            installId,
          ],
          requestBody: chunk,
        },
      ),
    },
    '/files/{fileKey}': {
      parameters: [...inPath('fileKey'), installId],
      head: operation(
        'Ask how much has arrived',
        { 200: { description: 'See Upload-Offset' } },
        { parameters: [tus] },
      ),
      patch: operation(
        'Append a chunk',
        { 204: { description: 'Stored; see Upload-Offset' } },
        { parameters: [tus, header('Upload-Offset', 'Where the chunk starts')], requestBody: chunk },
      ),
      get: operation('Download a finished upload or a result', download),
      delete: operation('Delete a file and revoke its link', { 204: { description: 'Gone' } }),
    },
    '/jobs': {
      post: operation(
        'Convert or compress an uploaded PDF',
        { 201: { description: 'Accepted', ...json(http.JobReply) } },
        {
          parameters: [
            header(http.IDEMPOTENCY_HEADER, 'Repeats with the same value share one job', false),
            installId,
          ],
          requestBody: { required: true, ...json(http.JobRequest) },
        },
      ),
    },
    '/jobs/{id}': {
      parameters: [...inPath('id'), installId],
      get: operation("Read a job's state", { 200: { description: 'The state', ...json(http.JobStatus) } }),
      delete: operation('Cancel a job, or delete its result', { 204: { description: 'Done' } }),
    },
    '/links': {
      post: operation(
        'Share an uploaded file for 7 days',
        { 201: { description: 'The link', ...json(http.LinkReply) } },
        { parameters: [installId], requestBody: { required: true, ...json(http.LinkRequest) } },
      ),
    },
    '/s/{token}': {
      parameters: inPath('token'),
      get: operation("A link's page", {
        200: { description: 'HTML' },
        404: { description: 'HTML: the link has ended' },
      }),
    },
    '/s/{token}/download': {
      parameters: inPath('token'),
      get: operation("Download a link's file", download),
    },
    '/ocr/languages': {
      get: operation('List the OCR languages on offer', {
        200: { description: 'The languages', ...json(http.OcrLanguageList) },
      }),
    },
    '/ocr/languages/{code}': {
      parameters: inPath('code', OcrLanguageCode),
      get: operation("Download a language's gzipped traineddata", download),
    },
    '/health': {
      get: operation('Check the server and its queue', {
        200: { description: 'Working', ...json(http.HealthReply) },
      }),
    },
  },
};
