import { z } from 'zod';

import { NetworkIdSchema } from '../networks/network-registry.js';
import { FEED_KINDS, MAX_DOCUMENT_BYTES, type TransitFeed } from './transit-feed.js';

const FeedSettingSchema = z.strictObject({
  network: NetworkIdSchema,
  kind: z.enum(FEED_KINDS),
  url: z
    .url({ protocol: /^https?$/ })
    .refine(
      (url) => !/^[^/]*\/\/[^/?#]*@/.test(url),
      'expected credentials in headers, not in the url',
    ),
  headers: z.record(z.string(), z.string()).optional(),
});
type FeedSetting = z.infer<typeof FeedSettingSchema>;

function parseJsonText(text: string, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('expected a JSON array of {network, kind, url, headers?}');
    return z.NEVER;
  }
}

export const FeedSettingsSchema = z
  .string()
  .transform(parseJsonText)
  .pipe(z.array(FeedSettingSchema))
  .refine(
    (settings) =>
      new Set(settings.map(({ network, kind }) => `${network}/${kind}`)).size === settings.length,
    'expected at most one url for each network and kind',
  );

// The errors leave the URL out, since operators put API keys in it.
async function downloadDocument(
  { url, headers }: FeedSetting,
  signal: AbortSignal,
): Promise<Buffer> {
  const response = await fetch(url, { headers, signal });
  if (!response.ok || !response.body) {
    await response.body?.cancel();
    throw new Error(`the HTTP status is ${response.status}; expected 200`);
  }
  const body: AsyncIterable<Uint8Array> = response.body;
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body) {
    byteCount += chunk.length;
    if (byteCount > MAX_DOCUMENT_BYTES) {
      throw new Error(`the response exceeds ${MAX_DOCUMENT_BYTES} bytes`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Reads the URLs of the REALTIME_FEEDS setting. */
export function createHttpTransitFeed(settings: FeedSetting[]): TransitFeed {
  return {
    listSources: ({ networkId }) =>
      settings
        .filter((setting) => setting.network === networkId)
        .map((setting) => ({
          kind: setting.kind,
          read: (_now, signal) => downloadDocument(setting, signal),
        })),
  };
}
