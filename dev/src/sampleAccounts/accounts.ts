export interface SampleAccount {
  email: string;
  /** The label of its login button. */
  label: string;
  description: string;
}

export const SAMPLE_ACCOUNTS = {
  ada: {
    email: 'ada@sample.example',
    label: 'Ada',
    description: 'Friend of Deniz, one laugh from the next level',
  },
  deniz: {
    email: 'deniz@sample.example',
    label: 'Deniz',
    description: 'Friend of Ada',
  },
  newcomer: {
    email: 'newcomer@sample.example',
    label: 'Newcomer',
    description: 'Has no handle yet',
  },
  private: {
    email: 'private@sample.example',
    label: 'Private',
    description: 'Private account with a follow request',
  },
  moderator: {
    email: 'moderator@sample.example',
    label: 'Moderator',
    description: 'Staff, with an open report',
  },
} satisfies Record<string, SampleAccount>;
