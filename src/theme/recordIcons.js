// The icon and tone of each kind of thing in a record.

export const STATUS_ICONS = {
  proposal: { icon: 'file-document-edit-outline', tone: 'blue' },
  negotiating: { icon: 'swap-horizontal', tone: 'violet' },
  agreed: { icon: 'handshake-outline', tone: 'green' },
  closed: { icon: 'archive-outline', tone: 'slate' },
  cancelled: { icon: 'cancel', tone: 'red' },
  withdrawn: { icon: 'undo-variant', tone: 'amber' },
};

export const FILE_KIND_ICONS = {
  pdf: { icon: 'file-pdf-box', tone: 'red' },
  excel: { icon: 'file-table-outline', tone: 'green' },
  word: { icon: 'file-word-outline', tone: 'blue' },
  powerpoint: { icon: 'file-powerpoint-outline', tone: 'orange' },
  image: { icon: 'file-image-outline', tone: 'violet' },
  email: { icon: 'email-outline', tone: 'teal' },
  text: { icon: 'file-document-outline', tone: 'slate' },
  other: { icon: 'file-outline', tone: 'slate' },
};

export const SPEAKER_ICONS = {
  us: { icon: 'arrow-top-right', tone: 'orange' },
  counterparty: { icon: 'arrow-bottom-left', tone: 'teal' },
  internal: { icon: 'lock-outline', tone: 'slate' },
};

export const AUDIENCE_ICONS = {
  internal: { icon: 'lock-outline', tone: 'amber' },
  partner: { icon: 'domain', tone: 'teal' },
};

export const CONTACT_CHANNEL_ICONS = {
  meeting: 'account-multiple-outline',
  phone: 'phone-outline',
  email: 'email-outline',
  webMeeting: 'video-outline',
  letter: 'file-document-outline',
};

export const CORRECTION_ICON = { icon: 'pencil-outline', tone: 'amber' };
export const VOID_ICON = { icon: 'cancel', tone: 'red' };

export function getEventIcon(type, speaker) {
  switch (type) {
    case 'note':
      return { icon: 'note-text-outline', tone: 'slate' };
    case 'reOffer':
      return { ...SPEAKER_ICONS[speaker], icon: 'repeat' };
    default:
      return SPEAKER_ICONS[speaker];
  }
}
