import { normalizeHandle, type UserSummary } from '@kikir/common';

const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

/** Ignores case, accents, spaces and "@", so that "sule" finds "Şule". */
function toSearchForm(text: string): string {
  return normalizeHandle(text)
    .normalize('NFD')
    .replace(COMBINING_MARK_PATTERN, '');
}

export function filterFriends(
  friends: readonly UserSummary[],
  searchText: string,
): UserSummary[] {
  const searchTerm = toSearchForm(searchText);
  return friends.filter(({ displayName, handle }) =>
    [displayName, handle].some(name => toSearchForm(name).includes(searchTerm)),
  );
}
