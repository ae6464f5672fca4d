import { IconButton } from '@/components/IconButton';
import { MenuSheet, type MenuItem } from '@/components/MenuSheet';
import { useDisclosure } from '@/components/useDisclosure';
import { useAccountDeletion } from '@/features/account/accountMutations';
import { confirmSignOut } from '@/features/account/confirmSignOut';
import { useOwnAccount } from '@/features/account/ownAccountQueries';

/** The account exists before its profile does, so someone who stops here or is too young can delete it. */
export function LeaveButton() {
  const { email } = useOwnAccount();
  const menu = useDisclosure();
  const deletion = useAccountDeletion();
  const items: MenuItem[] = [
    {
      icon: 'log-out-outline',
      label: 'Sign out',
      description: 'Start again later, or use another email',
      onPress: confirmSignOut,
    },
    {
      icon: 'trash-outline',
      label: 'Delete my account',
      description: "Erases your email and any photos you've added",
      isDestructive: true,
      onPress: deletion.confirmAndMutate,
    },
  ];

  return (
    <>
      <IconButton icon="close" label="Leave" onPress={menu.open} />
      <MenuSheet
        title="Not ready to join?"
        subtitle={`Signed in as ${email}`}
        isOpen={menu.isOpen}
        onClose={menu.close}
        items={items}
      />
    </>
  );
}
