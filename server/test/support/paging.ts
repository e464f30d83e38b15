import type { RouteName } from '@kikir/common';
import type { TestUser } from './users';

/** Returns the items of every page of a list route. */
export async function listAllItems(
  user: TestUser,
  routeName: RouteName,
  input = {},
) {
  const items = [];
  let cursor;
  do {
    const page = await user.call(routeName, { ...input, cursor });
    items.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return items;
}
