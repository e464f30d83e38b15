import type { Meme } from '@kikir/common';
import { useNavigation } from '@react-navigation/native';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAllMutuals, useSendMeme } from '../../hooks/send';
import { type CloseSheet, EmptyState, QueryFallback, Sheet } from '../ui';
import { RecipientList } from './RecipientList';

interface SendSheetProps {
  meme: Meme;
  onClose: () => void;
}

export function SendSheet({ meme, onClose }: SendSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mutualsQuery = useAllMutuals();
  const sendMeme = useSendMeme(meme);

  function renderContent(closeSheet: CloseSheet): ReactElement {
    if (!mutualsQuery.data) {
      return <QueryFallback query={mutualsQuery} />;
    }
    if (mutualsQuery.data.length === 0) {
      return (
        <EmptyState
          icon={UserRoundPlus}
          message={t('chat.send.noFriends')}
          action={{
            label: t('chat.findFriends'),
            onPress: () => closeSheet(() => navigation.navigate('Friends')),
          }}
        />
      );
    }
    return (
      <RecipientList
        friends={mutualsQuery.data}
        fallback={
          mutualsQuery.hasNextPage ? (
            <QueryFallback query={mutualsQuery} />
          ) : undefined
        }
        onSelect={friend => closeSheet(() => sendMeme(friend))}
      />
    );
  }

  return (
    <Sheet title={t('chat.send.title')} onClose={onClose}>
      {renderContent}
    </Sheet>
  );
}
