import type { Tone } from '@/design/colors';
import type { IconName } from '@/design/icons';

interface SafetyTipGroup {
  title: string;
  tone: Tone;
  tips: { icon: IconName; title: string; text: string }[];
}

export const SAFETY_TIP_GROUPS: SafetyTipGroup[] = [
  {
    title: 'Before you meet',
    tone: 'friends',
    tips: [
      {
        icon: 'chatbubbles',
        title: 'Keep the chat here',
        text: 'Hold back your number, address and workplace until you trust someone.',
      },
      {
        icon: 'share-social',
        title: 'Tell a friend',
        text: "Share who you're meeting, where and when, and agree on a time to hear from you.",
      },
      { icon: 'cash', title: 'Never send money', text: 'Whatever the story, report anyone who asks for it.' },
    ],
  },
  {
    title: 'When you meet',
    tone: 'both',
    tips: [
      { icon: 'cafe', title: 'Stay in public', text: 'Meet at the place you agreed on, with other people around.' },
      { icon: 'bus', title: 'Make your own way', text: 'Arrange your own trip there and back, and charge your phone.' },
      { icon: 'eye', title: 'Keep your things in sight', text: 'That goes for your drink, your bag and your phone.' },
    ],
  },
  {
    title: 'If something feels off',
    tone: 'brand',
    tips: [
      { icon: 'exit', title: 'Leave at any time', text: "You owe no explanation, whoever's paying. Staff can help." },
      {
        icon: 'flag',
        title: 'Block and report',
        text: "Use the menu in a chat or on a profile, or Ended matches afterwards. We don't say who reported.",
      },
    ],
  },
];
