import type { Changes } from '@pet-care/core';
import type { Write } from '../writes/transaction';

export async function linkMedia(_write: Write, _changes: Changes): Promise<void> {}
