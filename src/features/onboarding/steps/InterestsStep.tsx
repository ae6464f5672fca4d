import { BioField } from '@/features/profileForm/fields/BioField';
import { InterestsField } from '@/features/profileForm/fields/InterestsField';

export function InterestsStep() {
  return (
    <>
      <InterestsField />
      <BioField />
    </>
  );
}
