import type { PendingUpload, ReportedItem, StaffAction } from '@kikir/common';
import {
  type PagedQuery,
  type RouteMutation,
  usePagedQuery,
  useRouteMutation,
} from './api';
import { useRefetchOnFocus } from './focusRefetch';

type StaffCommandName =
  | 'dismissReports'
  | 'approveMeme'
  | 'rejectMeme'
  | 'hideMeme'
  | 'unhideMeme'
  | 'suspendUser'
  | 'unsuspendUser';

export function useReportedItems(): PagedQuery<ReportedItem> {
  return useRefetchOnFocus(usePagedQuery('listReportedItems', {}));
}

export function usePendingUploads(): PagedQuery<PendingUpload> {
  return useRefetchOnFocus(usePagedQuery('listPendingUploads', {}));
}

export function useStaffActions(): PagedQuery<StaffAction> {
  return useRefetchOnFocus(usePagedQuery('listStaffActions', {}));
}

/** One command can close several entries in both queues, so each refetches every list. */
export function useStaffCommand<Name extends StaffCommandName>(
  name: Name,
): RouteMutation<Name> {
  return useRouteMutation(name, {
    invalidates: [
      'listReportedItems',
      'listPendingUploads',
      'listStaffActions',
    ],
  });
}
