import type { Mute } from '@kikir/common';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteMute, useMutes } from '../../hooks/blocks';
import { AppText, EmptyState, PagedList } from '../ui';
import { RestrictionRow } from './RestrictionRow';

function MuteRow({ mute }: { mute: Mute }): ReactElement {
  const { t } = useTranslation();
  const deleteMute = useDeleteMute();
  return (
    <RestrictionRow
      action={{
        label: t('blocks.unmute'),
        accessibilityLabel: `${t('blocks.unmute')}: ${mute.name}`,
        disabled: deleteMute.isPending,
        onPress: () => deleteMute.mutate({ muteId: mute.id }),
      }}
    >
      <AppText variant="name" numberOfLines={1}>
        {mute.name}
      </AppText>
      <AppText variant="secondary" color="quietInk">
        {t(`blocks.muteKinds.${mute.kind}`)}
      </AppText>
    </RestrictionRow>
  );
}

export function MuteList(): ReactElement {
  const { t } = useTranslation();
  const query = useMutes();
  return (
    <PagedList
      query={query}
      getKey={mute => mute.id}
      renderItem={mute => <MuteRow key={mute.id} mute={mute} />}
      emptyState={<EmptyState icon={VolumeX} message={t('blocks.noMutes')} />}
    />
  );
}
