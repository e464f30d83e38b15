import { type Card, type Mute, REPORT_REASONS } from '@kikir/common';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMuteSource, useReportCard } from '../../hooks/deck';
import { useToasts } from '../../hooks/toasts';
import { type MenuRowProps, MenuSheet } from '../ui';

interface CardReportSheetProps {
  card: Card;
  onClose: () => void;
}

export function CardReportSheet({
  card,
  onClose,
}: CardReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const toasts = useToasts();
  const reportCard = useReportCard();
  const muteSource = useMuteSource();

  function createMuteOption(kind: Mute['kind'], name: string): MenuRowProps {
    return {
      icon: EyeOff,
      label: t(`deck.mute.${kind}`),
      detail: name,
      onPress() {
        muteSource(card, kind);
        toasts.show({
          title: t('deck.muted', { name }),
          detail: t('deck.mutedDetail'),
        });
      },
    };
  }

  return (
    <MenuSheet
      title={t('deck.reportTitle')}
      options={[
        ...REPORT_REASONS.map(reason => ({
          icon: Flag,
          label: t(`reports.reasons.${reason}`),
          onPress: () => reportCard(card, reason),
        })),
        createMuteOption('creator', card.creatorName),
        createMuteOption('community', card.communityName),
      ]}
      onClose={onClose}
    />
  );
}
