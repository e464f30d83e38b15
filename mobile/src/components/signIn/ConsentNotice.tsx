import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';
import { useOpenPage } from '../../hooks/links';
import { AppText } from '../ui';

export function ConsentNotice(): ReactElement {
  const { t } = useTranslation();
  const openPage = useOpenPage();
  return (
    <AppText variant="secondary" color="quietInk" style={styles.notice}>
      <Trans
        t={t}
        i18nKey="signIn.consent"
        components={{
          terms: (
            <Text
              role="link"
              style={styles.link}
              onPress={() => openPage('terms')}
            />
          ),
          privacy: (
            <Text
              role="link"
              style={styles.link}
              onPress={() => openPage('privacy')}
            />
          ),
        }}
      />
    </AppText>
  );
}

const styles = StyleSheet.create({
  notice: { textAlign: 'center' },
  link: { textDecorationLine: 'underline' },
});
