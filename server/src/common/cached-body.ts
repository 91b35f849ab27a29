import type { Context } from 'hono';

import { compressWithGzip, isGzipAccepted } from './compression.js';
import { computeSha256 } from './hash.js';

/** A JSON response that is serialized, hashed and compressed once and sent many times. */
export class CachedBody {
  private readonly bytes: Buffer<ArrayBuffer>;
  private readonly etag: string;
  private gzipBytes?: Promise<Buffer<ArrayBuffer>>;

  constructor(value: object) {
    this.bytes = Buffer.from(JSON.stringify(value));
    this.etag = `W/"${computeSha256(this.bytes).slice(0, 32)}"`;
  }

  async send(c: Context): Promise<Response> {
    const headers = { ETag: this.etag, 'Cache-Control': 'no-cache', Vary: 'Accept-Encoding' };
    if (c.req.header('If-None-Match')?.includes(this.etag)) {
      return c.body(null, 304, headers);
    }
    const jsonHeaders = { ...headers, 'Content-Type': 'application/json' };
    if (!isGzipAccepted(c)) {
      return c.body(this.bytes, 200, jsonHeaders);
    }
    this.gzipBytes ??= compressWithGzip(this.bytes);
    return c.body(await this.gzipBytes, 200, { ...jsonHeaders, 'Content-Encoding': 'gzip' });
  }
}

/** Declaring 304 also lets a handler return the plain Response of `CachedBody.send`. */
export const NOT_MODIFIED_RESPONSE = { 304: { description: 'The ETag is current' } };
