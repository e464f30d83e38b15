import type { RouteOutput } from '@kikir/common';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRouteQuery } from './api';
import { useRefetchOnFocus } from './focusRefetch';

export function useHumour(): UseQueryResult<RouteOutput<'getHumour'>> {
  return useRefetchOnFocus(useRouteQuery('getHumour', {}));
}
