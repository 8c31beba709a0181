// Android keys alarms by the 32-bit Java hash of their id, so two with one hash would overwrite each other.
import type { Alarm } from './alarm';

function javaHash(text: string): number {
  let hash = 0;
  for (let index = 0; index < text.length; index++) hash = (Math.imul(hash, 31) + text.charCodeAt(index)) | 0;
  return hash;
}

/** Renames each alarm whose hash is that of an earlier one, or of one of `otherIds`. */
export function withDistinctHashes(plan: Alarm[], otherIds: string[]): Alarm[] {
  const taken = new Set(otherIds.map(javaHash));
  return plan.map((alarm) => {
    let { id } = alarm;
    while (taken.has(javaHash(id))) id += '+';
    taken.add(javaHash(id));
    return id === alarm.id ? alarm : { ...alarm, id };
  });
}
