import { createServer, type IncomingHttpHeaders } from 'node:http';
import { buffer } from 'node:stream/consumers';
import express from 'express';
import { listenOnLoopback } from './listenOnLoopback';
import type { RunningServer } from './types';

const STORED_HEADERS = ['content-type', 'content-disposition'];

interface StoredObject {
  body: Buffer;
  headers: IncomingHttpHeaders;
  key: string;
  storedAt: Date;
}

function formatListing(objects: StoredObject[]): string {
  const entries = objects.map(
    ({ key, storedAt }) =>
      `<Contents><Key>${key}</Key><LastModified>${storedAt.toISOString()}</LastModified></Contents>`,
  );
  return `<ListBucketResult>${entries.join('')}</ListBucketResult>`;
}

/** Implements PutObject, GetObject, DeleteObject and ListObjectsV2 in memory. It checks no signature. */
export function startS3StandIn(): Promise<RunningServer> {
  const objects = new Map<string, StoredObject>();
  const app = express();
  app.get('/:bucket', (_request, response) => {
    response.type('xml').send(formatListing([...objects.values()]));
  });
  app
    .route('/:bucket/*key')
    .put(async (request, response) => {
      const headers = Object.entries(request.headers).filter(([name]) =>
        STORED_HEADERS.includes(name),
      );
      objects.set(request.path, {
        body: await buffer(request),
        headers: Object.fromEntries(headers),
        key: request.params.key.join('/'),
        storedAt: new Date(),
      });
      response.end();
    })
    .get((request, response) => {
      const object = objects.get(request.path);
      if (object) {
        response.set(object.headers).send(object.body);
      } else {
        response
          .status(404)
          .type('xml')
          .send('<Error><Code>NoSuchKey</Code></Error>');
      }
    })
    .delete((request, response) => {
      objects.delete(request.path);
      response.status(204).end();
    });
  return listenOnLoopback(createServer(app));
}
