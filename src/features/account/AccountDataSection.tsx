import { ActionRow } from '@/components/SettingsRow';
import { SettingsSection } from '@/features/settings/SettingsSection';
import { useAccountDeletion, useDataExport } from './accountMutations';

export function AccountDataSection() {
  const dataExport = useDataExport();
  const deletion = useAccountDeletion();
  return (
    <SettingsSection title="Your data">
      <ActionRow
        icon="download-outline"
        label="Download my data"
        description={dataExport.isPending ? 'Preparing your file…' : 'Your details, messages and photos in one file'}
        onPress={() => {
          if (!dataExport.isPending) dataExport.mutate();
        }}
      />
      <ActionRow
        isDestructive
        icon="trash-outline"
        label="Delete my account"
        description={deletion.isPending ? 'Deleting…' : 'Erases your profile and everything in it'}
        onPress={deletion.confirmAndMutate}
      />
    </SettingsSection>
  );
}
