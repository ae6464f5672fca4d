import { FormProvider } from 'react-hook-form';
import { SubmitBar } from '@/components/form/SubmitBar';
import { Column } from '@/components/layout';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { useOwnProfile } from '@/features/account/ownAccountQueries';
import { BillField } from './fields/BillField';
import { BioField } from './fields/BioField';
import { FirstNameField } from './fields/FirstNameField';
import { GenderField } from './fields/GenderField';
import { IntentField } from './fields/IntentField';
import { InterestsField } from './fields/InterestsField';
import { PhotosField } from './photos/PhotosField';
import { useEditProfileForm } from './useEditProfileForm';

export function EditProfileScreen() {
  const { allowedIntents } = useOwnProfile();
  const { form, isSaving, submitForm } = useEditProfileForm();
  return (
    <Screen>
      <ScreenHeader title="Edit profile" />
      <FormProvider {...form}>
        <ScrollBody>
          <Column gap="sm">
            <SectionHeader title="Photos">
              <Text variant="small" color="textSecondary">
                Hold and drag to reorder
              </Text>
            </SectionHeader>
            <PhotosField />
          </Column>
          <FirstNameField />
          <BioField />
          <GenderField />
          <InterestsField />
          <Column gap="sm">
            <SectionHeader title="What brings you here?" />
            <IntentField allowedIntents={allowedIntents} />
          </Column>
          <BillField />
        </ScrollBody>
      </FormProvider>
      <SubmitBar label="Save" isSubmitting={isSaving} onSubmit={submitForm} />
    </Screen>
  );
}
