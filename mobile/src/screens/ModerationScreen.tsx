import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ReportQueue,
  StaffActionLog,
  UploadQueue,
} from '../components/moderation/ModerationLists';
import { Header, Screen, SegmentedControl, Toolbar } from '../components/ui';

const SECTIONS = ['reports', 'uploads', 'log'] as const;

export function ModerationScreen(): ReactElement {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('reports');
  return (
    <Screen>
      <Header title={t('moderation.title')} hasBackButton />
      <Toolbar>
        <SegmentedControl
          label={t('moderation.title')}
          segments={SECTIONS.map(value => ({
            value,
            label: t(`moderation.sections.${value}`),
          }))}
          value={section}
          onChange={setSection}
        />
      </Toolbar>
      {section === 'reports' && <ReportQueue />}
      {section === 'uploads' && <UploadQueue />}
      {section === 'log' && <StaffActionLog />}
    </Screen>
  );
}
