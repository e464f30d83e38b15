import type { ReportedItem } from '@kikir/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStaffCommand } from '../../hooks/moderation';
import { type ButtonProps, ButtonRow } from '../ui';

interface ReportActionsProps {
  item: ReportedItem;
}

export function ReportActions({ item }: ReportActionsProps): ReactElement {
  const { t } = useTranslation();
  const dismissReports = useStaffCommand('dismissReports');
  const hideMeme = useStaffCommand('hideMeme');
  const suspendUser = useStaffCommand('suspendUser');
  const { targetType, targetId, meme, user } = item;

  const buttons: (ButtonProps | null)[] = [
    {
      label: t('moderation.dismiss'),
      variant: 'tinted',
      isLoading: dismissReports.isPending,
      onPress: () => dismissReports.mutate({ targetType, targetId }),
    },
    meme && {
      label: t('moderation.hideMeme'),
      variant: 'danger',
      isLoading: hideMeme.isPending,
      onPress: () => hideMeme.mutate({ memeId: meme.id }),
    },
    user && {
      label: t('moderation.suspendUser'),
      variant: 'danger',
      isLoading: suspendUser.isPending,
      onPress: () => suspendUser.mutate({ userId: user.id }),
    },
  ];
  return <ButtonRow buttons={buttons.filter(button => button !== null)} />;
}
