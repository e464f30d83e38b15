import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MemeCredit } from '../components/meme/MemeCredit';
import { AppText, IconButton, ImageLoader, Screen } from '../components/ui';
import { ShareButton } from '../components/zoom/ShareButton';
import { ZoomableImage } from '../components/zoom/ZoomableImage';
import type { ScreenProps } from '../navigation/types';
import { SPACING } from '../theme';

export function ZoomScreen({
  navigation,
  route,
}: ScreenProps<'Zoom'>): ReactElement {
  const { t } = useTranslation();
  const { meme } = route.params;
  return (
    <Screen>
      <View style={styles.toolbar}>
        <IconButton
          icon={X}
          label={t('general.close')}
          onPress={() => navigation.goBack()}
        />
        {/* The image URL of any other meme contains a private key. */}
        {meme.status === 'live' && <ShareButton meme={meme} />}
      </View>
      <ImageLoader>
        {loadListeners => <ZoomableImage meme={meme} {...loadListeners} />}
      </ImageLoader>
      <ScrollView
        style={styles.footer}
        contentContainerStyle={styles.footerContent}
      >
        {meme.caption !== '' && (
          <AppText variant="name">{meme.caption}</AppText>
        )}
        <MemeCredit meme={meme} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.narrowGutter,
    paddingVertical: SPACING.smallGap,
  },
  footer: { flexGrow: 0, maxHeight: '25%' },
  footerContent: { gap: 2, padding: SPACING.narrowGutter },
});
