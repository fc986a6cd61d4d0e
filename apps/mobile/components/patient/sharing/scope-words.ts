import { ALL_PARTS, type Scope } from '@portal/contract';
import type { TFunction } from 'i18next';

/** "allergies, diagnoses, private entries" */
export function listScope(t: TFunction, { parts, includePrivate }: Scope): string {
  const words = parts.map((part) => t(`sharing.listed.${part}`));
  return [...words, ...(includePrivate ? [t('sharing.listed.private')] : [])].join(', ');
}

/** "All four parts", or the list, to begin a line with. */
export function describeScope(t: TFunction, scope: Scope): string {
  if (scope.parts.length === ALL_PARTS.length) {
    return t(scope.includePrivate ? 'sharing.allWithPrivate' : 'sharing.all');
  }
  const list = listScope(t, scope);
  return list.charAt(0).toUpperCase() + list.slice(1);
}

/** What `chosen` shows that `current` does not. */
export function addedScope(chosen: Scope, current: Scope): Scope {
  return {
    parts: chosen.parts.filter((part) => !current.parts.includes(part)),
    includePrivate: chosen.includePrivate && !current.includePrivate,
  };
}
