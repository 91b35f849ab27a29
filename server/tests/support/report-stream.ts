import { EventSourceParserStream } from 'eventsource-parser/stream';
import { onTestFinished } from 'vitest';

/** Opens the stream until the end of the test, and reads its first event. */
export async function openReportStream(baseUrl: string, query = 'network=lyon') {
  const controller = new AbortController();
  onTestFinished(() => controller.abort());
  const response = await fetch(`${baseUrl}/reports/stream?${query}`, { signal: controller.signal });
  const reader = response.body
    .pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream())
    .getReader();

  /** Resolves to undefined when the server ends the stream. */
  async function readChanges() {
    const { value } = await reader.read();
    return value?.event === 'heartbeat' ? readChanges() : value && JSON.parse(value.data);
  }

  return { firstChanges: await readChanges(), readChanges, close: () => controller.abort() };
}
