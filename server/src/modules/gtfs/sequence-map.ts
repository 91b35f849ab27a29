import { appendToGroup } from '../../common/collections.js';

const FNV_PRIME = 16_777_619;

/** A map keyed by the content of an integer array, much faster than one keyed by its text. */
export class SequenceMap<Value> {
  private readonly entriesByHash = new Map<number, { key: Int32Array; value: Value }[]>();

  getOrCreate(key: number[], createValue: (storedKey: Int32Array) => Value): Value {
    const hash = key.reduce((partialHash, item) => Math.imul(partialHash ^ item, FNV_PRIME), 1);
    const entry = this.entriesByHash.get(hash)?.find((candidate) => areEqual(candidate.key, key));
    if (entry) {
      return entry.value;
    }
    const storedKey = new Int32Array(key);
    const value = createValue(storedKey);
    appendToGroup(this.entriesByHash, hash, { key: storedKey, value });
    return value;
  }
}

function areEqual(first: Int32Array, second: number[]): boolean {
  return first.length === second.length && second.every((item, index) => item === first[index]);
}
