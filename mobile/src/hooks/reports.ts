import {
  REPORT_REASONS,
  type ReportReason,
  type ReportTarget,
} from '@kikir/common';
import { useTranslation } from 'react-i18next';
import type { ToastAction } from '../services/toasts';
import { useAccount } from './services';
import { useToasts } from './toasts';

interface ReportOptions {
  /** Without it, the report is sent as `other` and its toast offers to name a reason. */
  reason?: ReportReason;
  onUndo?: () => void;
}

type SendReport = (target: ReportTarget, options?: ReportOptions) => void;

const SPECIFIC_REASONS = REPORT_REASONS.filter(reason => reason !== 'other');

/** Returns a function that queues a report and shows a toast that can undo it. */
export function useReport(): SendReport {
  const { t } = useTranslation();
  const { queue } = useAccount();
  const toasts = useToasts();

  return function sendReport(target, { reason, onUndo } = {}) {
    const key = `report:${target.targetId}`;

    function withdrawReport(): void {
      queue.enqueue({ route: 'withdrawReport', input: target });
      onUndo?.();
    }

    function showReasons(): void {
      toasts.show({
        key,
        title: t('reports.reasonQuestion'),
        actions: SPECIFIC_REASONS.map(specificReason => ({
          label: t(`reports.reasons.${specificReason}`),
          onPress: () => sendReport(target, { reason: specificReason, onUndo }),
        })),
      });
    }

    queue.enqueue({
      route: 'createReport',
      input: { ...target, reason: reason ?? 'other' },
    });
    const actions: ToastAction[] = [
      { label: t('general.undo'), onPress: withdrawReport },
    ];
    if (reason === undefined) {
      actions.unshift({ label: t('reports.addReason'), onPress: showReasons });
    }
    toasts.show({ key, title: t('reports.reported'), actions });
  };
}
