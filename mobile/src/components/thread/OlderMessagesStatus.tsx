import type { Message } from '@kikir/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PagedQuery } from '../../hooks/api';
import { loadNextPage } from '../../services/cache/loadNextPage';
import { AppText, Button, Spinner } from '../ui';

interface OlderMessagesStatusProps {
  query: PagedQuery<Message>;
}

/** Has the same height in every state, so that the messages below it never move. */
export function OlderMessagesStatus({
  query,
}: OlderMessagesStatusProps): ReactElement {
  const { t } = useTranslation();

  function renderStatus(): ReactElement {
    if (query.isPaused) {
      return (
        <AppText variant="secondary" color="quietInk">
          {t('general.offlineHint')}
        </AppText>
      );
    }
    if (query.isError && !query.isFetching) {
      return (
        <Button
          label={t('general.retry')}
          variant="tinted"
          size="small"
          onPress={() => void loadNextPage(query)}
        />
      );
    }
    return <Spinner />;
  }

  return (
    <View style={styles.container}>{query.hasNextPage && renderStatus()}</View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: 56, alignItems: 'center', justifyContent: 'center' },
});
