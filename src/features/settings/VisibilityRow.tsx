import { SwitchRow } from '@/components/SettingsRow';
import { useOwnProfile, useUpdateProfile } from '@/features/account/ownAccountQueries';

/** Shows the new value while it is being saved, and the previous one again after a failure. */
export function VisibilityRow() {
  const profile = useOwnProfile();
  const { mutate: updateProfile, isPending, variables } = useUpdateProfile();
  const isVisible = isPending ? variables.visible === true : profile.visible;

  function changeVisibility(visible: boolean) {
    // Overlapping requests could finish out of order.
    if (!isPending) updateProfile({ visible });
  }

  return (
    <SwitchRow
      icon={isVisible ? 'eye-outline' : 'eye-off-outline'}
      label="Show me on Going lists"
      description={isVisible ? undefined : "You're hidden. Your matches and chats stay."}
      isOn={isVisible}
      onChange={changeVisibility}
    />
  );
}
