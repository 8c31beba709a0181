import type { Role } from '@pet-care/core';

export const ROLE_HINTS: Partial<Record<Role, string>> = {
  member: 'A member confirms doses, refills stock and adds health records.',
  sitter: 'A sitter confirms doses, reads the records and logs symptoms.',
};
