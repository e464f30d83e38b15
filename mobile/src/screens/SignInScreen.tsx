import type { Language } from '@kikir/common';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ConsentNotice } from '../components/signIn/ConsentNotice';
import { Illustration } from '../components/signIn/Illustration';
import {
  AppText,
  Button,
  ErrorText,
  LanguageToggle,
  Screen,
  Title,
  WORDMARK,
} from '../components/ui';
import { useAppServices } from '../hooks/services';
import type { ScreenProps } from '../navigation/types';
import { SPACING } from '../theme';

export function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactElement {
  const { t, i18n } = useTranslation();
  const { auth, session } = useAppServices();
  const isExpired = useStore(
    session.store,
    state => state.status === 'signedOut' && state.isExpired,
  );

  function changeLanguage(language: Language): void {
    auth.selectLanguage(language);
    void i18n.changeLanguage(language);
  }

  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content} bounces={false}>
        <View style={styles.language}>
          <LanguageToggle onChange={changeLanguage} />
        </View>
        <Illustration />
        <View>
          <Title size="hero">{WORDMARK}</Title>
          <AppText color="quietInk">{t('signIn.tagline')}</AppText>
        </View>
        {isExpired && <ErrorText message={t('errors.unauthenticated')} />}
        <Button
          icon={Mail}
          label={t('signIn.continueWithEmail')}
          onPress={() => navigation.navigate('Email')}
        />
        <ConsentNotice />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.narrowGutter,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.narrowGutter,
  },
  language: { alignSelf: 'flex-end' },
});
