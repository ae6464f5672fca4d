import { SubmitBar } from '@/components/form/SubmitBar';
import { Hint } from '@/components/Hint';
import { Column } from '@/components/layout';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollBody } from '@/components/ScrollBody';
import { Text } from '@/components/Text';
import { AgeRangeCard, GenderListCard } from './PreferenceCards';
import { usePreferencesForm } from './usePreferencesForm';

export function PreferencesScreen() {
  const { control, genderListNames, hasAgeRange, isSaving, submitForm } = usePreferencesForm();
  return (
    <Screen>
      <ScreenHeader title="Who I want to meet" />
      <ScrollBody>
        <Text color="textSecondary">This works both ways: people you leave out won't see you or your plans.</Text>
        <Column gap="sm">
          {genderListNames.map((name) => (
            <GenderListCard key={name} control={control} name={name} />
          ))}
          {hasAgeRange && <AgeRangeCard control={control} />}
        </Column>
        <Hint icon="lock-closed-outline" text="Only you can see these choices. Your matches stay." />
      </ScrollBody>
      <SubmitBar label="Save" isSubmitting={isSaving} onSubmit={submitForm} />
    </Screen>
  );
}
