import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getShadow,
  ILLUSTRATION_COLORS,
  PALETTES,
  RADII,
  SPACING,
} from '../../theme';
import { AppText, Title } from '../ui';

interface PanelProps {
  emoji: string;
  text: string;
  backgroundColor: string;
}

const CANVAS_WIDTH = 350;
const CANVAS_HEIGHT = 390;

function Panel({ emoji, text, backgroundColor }: PanelProps): ReactElement {
  return (
    <View style={styles.panel}>
      <View style={[styles.panelFace, { backgroundColor }]}>
        <AppText allowFontScaling={false} style={styles.smallEmoji}>
          {emoji}
        </AppText>
      </View>
      <AppText
        variant="secondaryBold"
        allowFontScaling={false}
        style={styles.panelText}
      >
        {text}
      </AppText>
    </View>
  );
}

/** Two decorative meme cards, scaled to the space that the screen has left. */
export function Illustration(): ReactElement {
  const { t } = useTranslation();
  const [scale, setScale] = useState(0);
  return (
    <View
      aria-hidden
      style={styles.container}
      onLayout={({ nativeEvent: { layout } }) =>
        setScale(
          Math.min(
            layout.width / CANVAS_WIDTH,
            layout.height / CANVAS_HEIGHT,
            1,
          ),
        )
      }
    >
      <View style={[styles.canvas, { transform: [{ scale }] }]}>
        <View style={[styles.card, styles.backCard]}>
          <Title size="small" allowFontScaling={false} style={styles.caption}>
            {t('signIn.illustration.top')}
          </Title>
          <AppText allowFontScaling={false} style={styles.largeEmoji}>
            🙃
          </AppText>
          <Title size="small" allowFontScaling={false} style={styles.caption}>
            {t('signIn.illustration.bottom')}
          </Title>
        </View>
        <View style={[styles.card, styles.frontCard]}>
          <Panel
            emoji="😒"
            text={t('signIn.illustration.rejected')}
            backgroundColor={ILLUSTRATION_COLORS.peach}
          />
          <Panel
            emoji="🤩"
            text={t('signIn.illustration.approved')}
            backgroundColor={ILLUSTRATION_COLORS.mint}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  canvas: { position: 'absolute', width: CANVAS_WIDTH, height: CANVAS_HEIGHT },
  card: {
    position: 'absolute',
    borderRadius: RADII.card,
    overflow: 'hidden',
    boxShadow: getShadow(PALETTES.light),
  },
  backCard: {
    left: 12,
    top: 10,
    width: 200,
    height: 210,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: ILLUSTRATION_COLORS.violet,
    transform: [{ rotate: '-9deg' }],
  },
  frontCard: {
    right: 6,
    bottom: 12,
    width: 210,
    height: 168,
    backgroundColor: ILLUSTRATION_COLORS.paper,
    transform: [{ rotate: '7deg' }],
  },
  caption: { fontSize: 24, color: ILLUSTRATION_COLORS.paper },
  largeEmoji: { fontSize: 64, lineHeight: 80 },
  smallEmoji: { fontSize: 46, lineHeight: 58 },
  panel: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  panelFace: {
    width: 84,
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  panelText: {
    flex: 1,
    padding: SPACING.smallGap,
    textAlign: 'center',
    color: ILLUSTRATION_COLORS.ink,
  },
});
