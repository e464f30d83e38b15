import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  usePendingUploads,
  useReportedItems,
  useStaffActions,
} from '../../hooks/moderation';
import { EmptyState, PagedList } from '../ui';
import { PendingUploadCard } from './PendingUploadCard';
import { ReportCard } from './ReportCard';
import { StaffActionRow } from './StaffActionRow';

export function ReportQueue(): ReactElement {
  const { t } = useTranslation();
  const query = useReportedItems();
  return (
    <PagedList
      query={query}
      getKey={item => item.targetId}
      renderItem={item => <ReportCard key={item.targetId} item={item} />}
      emptyState={
        <EmptyState icon={Check} message={t('moderation.noReports')} />
      }
    />
  );
}

export function UploadQueue(): ReactElement {
  const { t } = useTranslation();
  const query = usePendingUploads();
  return (
    <PagedList
      query={query}
      getKey={upload => upload.id}
      renderItem={upload => (
        <PendingUploadCard key={upload.id} upload={upload} />
      )}
      emptyState={
        <EmptyState icon={Check} message={t('moderation.noUploads')} />
      }
    />
  );
}

export function StaffActionLog(): ReactElement {
  const { t } = useTranslation();
  const query = useStaffActions();
  return (
    <PagedList
      query={query}
      getKey={action => action.id}
      renderItem={action => <StaffActionRow key={action.id} action={action} />}
      emptyState={
        <EmptyState icon={FileText} message={t('moderation.noActions')} />
      }
    />
  );
}
