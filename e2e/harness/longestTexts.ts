import type { Database } from '../../server/src/db/database.ts';
import { LIMITS } from '../../server/src/modules/rules/rules.constants.ts';

const NAME_FILLER = ' Wolfeschlegelsteinhausen-Bergerdorff';
const TEXT_FILLER = ' and the wonderfully long story of everything that happened around the harbour';

const TEXT_COLUMNS = [
  { table: 'profiles', column: 'first_name', length: LIMITS.firstNameMaxLength, filler: NAME_FILLER },
  { table: 'profiles', column: 'bio', length: LIMITS.bioMaxLength },
  { table: 'places', column: 'name', length: LIMITS.placeNameMaxLength },
  { table: 'events', column: 'title', length: LIMITS.eventTitleMaxLength },
  { table: 'events', column: 'description', length: LIMITS.eventDescriptionMaxLength },
  { table: 'offers', column: 'title', length: 60 },
  { table: 'offers', column: 'details', length: 200 },
];

/** Pads texts to their limits. The original stays as a prefix, so locators that match a substring still work. */
export async function applyLongestTexts(database: Database): Promise<void> {
  for (const { table, column, length, filler = TEXT_FILLER } of TEXT_COLUMNS) {
    await database.executeStatement(`UPDATE ${table} SET ${column} = rpad(${column}, $length, $filler)`, {
      length,
      filler,
    });
  }
}
