import { coded, phrase, t, type MailState, type Message, type Standing } from '@fmm/core';
import type { Tone } from '../../theme';
import type { BadgeLook } from '../../types/look';

interface Mark {
  label: Message;
  tone: Tone;
}

export const badgeOf = ({ label, tone }: Mark): BadgeLook => ({ label: t(label), tone });

export const STANDING_BADGES: Record<Standing, Mark> = {
  active: { label: coded('userStanding.active', 'Active'), tone: 'green' },
  invited: { label: coded('userStanding.invited', 'Invited'), tone: 'blue' },
  expired: { label: coded('userStanding.expired', 'Invitation expired'), tone: 'amber' },
  deactivated: { label: coded('userStanding.deactivated', 'Deactivated'), tone: 'grey' },
  left: { label: coded('userStanding.left', 'Left'), tone: 'grey' },
  erased: { label: coded('userStanding.erased', 'Deleted'), tone: 'grey' },
};

export const MAIL_LOOKS: Record<MailState, { text: Message; tone: Tone; badge?: Mark }> = {
  waiting: { text: phrase('The server will mail this to them. You can share it as well.'), tone: 'blue' },
  sent: { text: phrase('The server has mailed this to them, with a link that signs them in.'), tone: 'green' },
  failed: {
    text: phrase(
      'The mail could not be sent, and the server keeps trying. Share the invitation yourself, and tell whoever runs the server.',
    ),
    tone: 'amber',
    badge: { label: phrase('Mail failed'), tone: 'amber' },
  },
  refused: {
    text: phrase(
      'The mail server refused this address. If it is misspelt, withdraw the invitation and invite the right one.',
    ),
    tone: 'red',
    badge: { label: phrase('Address refused'), tone: 'red' },
  },
};
