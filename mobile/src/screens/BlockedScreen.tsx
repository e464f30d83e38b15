import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BlockedUserList } from '../components/settings/BlockedUserList';
import { MuteList } from '../components/settings/MuteList';
import { Header, Screen, SegmentedControl, Toolbar } from '../components/ui';

export function BlockedScreen(): ReactElement {
  const { t } = useTranslation();
  const [section, setSection] = useState<'blocked' | 'muted'>('blocked');
  return (
    <Screen>
      <Header title={t('blocks.title')} hasBackButton />
      <Toolbar>
        <SegmentedControl
          label={t('blocks.title')}
          segments={[
            { value: 'blocked', label: t('blocks.blocked') },
            { value: 'muted', label: t('blocks.muted') },
          ]}
          value={section}
          onChange={setSection}
        />
      </Toolbar>
      {section === 'blocked' ? <BlockedUserList /> : <MuteList />}
    </Screen>
  );
}
