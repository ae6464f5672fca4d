import { useForm } from '@mantine/form';
import { addDays, formatISO, isValid, parseISO } from 'date-fns';
import type { OfferFields } from '../../api/generated';
import { OfferFieldsSchema } from '../../api/generated/schemas.gen';
import { createTextValidator } from '../../lib/validation.ts';

const DEFAULT_DURATION_DAYS = 14;

function buildNewOffer(today: string): OfferFields {
  const validTo = formatISO(addDays(parseISO(today), DEFAULT_DURATION_DAYS), { representation: 'date' });
  return { title: '', details: '', validFrom: today, validTo };
}

function validateDate(date: string): string | null {
  return isValid(parseISO(date)) ? null : 'Choose a date.';
}

/** `today` is the date in the place's time zone. */
export function useOfferForm(today: string, offer?: OfferFields) {
  const { title, details, validFrom, validTo } = offer ?? buildNewOffer(today);

  function validateLastDay(lastDay: string, values: OfferFields): string | null {
    if (lastDay < today) return 'Choose today or a later day.';
    return lastDay < values.validFrom ? "This can't be before the first day." : validateDate(lastDay);
  }

  return useForm({
    initialValues: { title, details, validFrom, validTo },
    validate: {
      title: createTextValidator(OfferFieldsSchema.properties.title),
      details: createTextValidator(OfferFieldsSchema.properties.details),
      validFrom: validateDate,
      validTo: validateLastDay,
    },
  });
}
