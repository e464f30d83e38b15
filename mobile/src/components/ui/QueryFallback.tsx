import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeError } from '../../i18n/describeError';
import { SPACING } from '../../theme';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'fetchStatus'> & {
    refetch: () => unknown;
  };
}

/** Renders the state of a `query` that has no data: loading, offline, or failed with a retry. */
export function QueryFallback({ query }: QueryFallbackProps): ReactElement {
  const { t } = useTranslation();

  if (query.fetchStatus === 'paused') {
    return <EmptyState icon={WifiOff} message={t('general.offlineHint')} />;
  }
  if (query.error && query.fetchStatus === 'idle') {
    return (
      <EmptyState
        icon={CircleAlert}
        message={describeError(t, query.error)}
        action={{ label: t('general.retry'), onPress: () => query.refetch() }}
      />
    );
  }
  return (
    <Spinner
      size="large"

      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: SPACING.gutter },
});
