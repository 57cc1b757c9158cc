import type { MailState, Standing } from '@fmm/core';
import type { Tone } from '../../theme';
import type { BadgeLook } from '../../types/look';

export const STANDING_BADGES: Record<Standing, BadgeLook> = {
  active: { label: 'Active', tone: 'green' },
  invited: { label: 'Invited', tone: 'blue' },
  expired: { label: 'Invitation expired', tone: 'amber' },
  deactivated: { label: 'Deactivated', tone: 'grey' },
  left: { label: 'Left', tone: 'grey' },
  erased: { label: 'Deleted', tone: 'grey' },
};

export const MAIL_LOOKS: Record<MailState, { text: string; tone: Tone; badge?: BadgeLook }> = {
  waiting: { text: 'The server will mail this to them. You can share it as well.', tone: 'blue' },
  sent: { text: 'The server has mailed this to them, with a link that signs them in.', tone: 'green' },
  failed: {
    text: 'The mail could not be sent, and the server keeps trying. Share the invitation yourself, and tell whoever runs the server.',
    tone: 'amber',
    badge: { label: 'Mail failed', tone: 'amber' },
  },
  refused: {
    text: 'The mail server refused this address. If it is misspelt, withdraw the invitation and invite the right one.',
    tone: 'red',
    badge: { label: 'Address refused', tone: 'red' },
  },
};
