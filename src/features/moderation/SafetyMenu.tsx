import { useNavigation } from '@react-navigation/native';
import type { ProfileSummary } from '@/api/generated';
import { confirmAction } from '@/components/ConfirmationHost';
import { MenuSheet, type MenuItem } from '@/components/MenuSheet';
import { useDisclosure } from '@/components/useDisclosure';
import { BlockDialog } from './BlockDialog';
import { useUnmatch } from './moderationQueries';

interface SafetyMenuProps {
  isOpen: boolean;
  onClose: () => void;
  person: Pick<ProfileSummary, 'id' | 'firstName'>;
  /** Adds Unmatch. */
  matchId?: string;
  /** Listed first. */
  extraItems?: MenuItem[];
}

/** Unmatch, Block and Report for one member. Leaves the screen after an unmatch or a block. */
export function SafetyMenu({ person: { id, firstName }, matchId, extraItems = [], ...sheet }: SafetyMenuProps) {
  const navigation = useNavigation();
  const blockDialog = useDisclosure();
  // The screens beneath a match's screen can be its chat or meetup, which are gone too.
  const leaveScreen = () => (matchId ? navigation.navigate('Tabs', undefined, { pop: true }) : navigation.goBack());
  const unmatch = useUnmatch(firstName, leaveScreen);
  const target = { targetType: 'profile', targetId: id } as const;

  async function confirmUnmatch() {
    const isConfirmed = await confirmAction({
      title: `Unmatch ${firstName}?`,
      message: "Your chat closes, any meetup is cancelled, and you won't see each other on Going lists.",
      confirmLabel: 'Unmatch',
      isDestructive: true,
    });
    if (isConfirmed && matchId) unmatch.mutate(matchId);
  }

  const unmatchItem: MenuItem = {
    icon: 'person-remove-outline',
    label: 'Unmatch',
    description: 'End your match and close the chat',
    onPress: () => void confirmUnmatch(),
  };
  const blockItem: MenuItem = {
    icon: 'ban-outline',
    label: 'Block',
    description: 'Stop seeing each other everywhere',
    isDestructive: true,
    onPress: blockDialog.open,
  };
  const reportItem: MenuItem = {
    icon: 'flag-outline',
    label: 'Report',
    description: 'Tell our moderators, in confidence',
    isDestructive: true,
    onPress: () => navigation.navigate('Report', { ...target, person: { id, firstName } }),
  };
  const items = [...extraItems, ...(matchId ? [unmatchItem] : []), blockItem, reportItem];

  return (
    <>
      <MenuSheet {...sheet} title={firstName} items={items} />
      {blockDialog.isOpen && (
        <BlockDialog target={{ ...target, firstName }} onClose={blockDialog.close} onBlocked={leaveScreen} />
      )}
    </>
  );
}
