import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/announcement';
import { AppText } from './AppText';

interface ErrorTextProps {
  message: string;
}

export function ErrorText({ message }: ErrorTextProps): ReactElement {
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="secondary" color="danger">
      {message}
    </AppText>
  );
}
