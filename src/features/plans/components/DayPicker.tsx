import { useState } from 'react';
import { View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import type { GoingDay } from '@/api/generated';
import { Column } from '@/components/layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles } from '@/design/theme';
import { radii, SCREEN_GUTTER, spacing } from '@/design/tokens';
import { scaleWithText } from '@/design/typography';
import { listDates } from '@/lib/dateRanges';
import { formatDate } from '@/lib/dates';

const BASE_TILE_WIDTH = 58;
const TILE_GAP = spacing.xs;
/** How many earlier days show beside the preselected one. */
const LEADING_TILE_COUNT = 2;

interface DayPickerProps {
  firstDate: string;
  lastDate: string;
  today: string;
  goingDays: GoingDay[];
  value: string;
  onChange: (date: string) => void;
}

function DayTile({ date, width, today, goingDays, value, onChange }: DayPickerProps & { date: string; width: number }) {
  const styles = useStyles();
  const isSelected = date === value;
  const color = isSelected ? 'textOnFill' : 'text';
  const dayName = formatDate(date, date === today ? "'Today', d MMMM" : 'EEEE d MMMM');
  const goingDay = goingDays.find((day) => day.date === date);
  return (
    <Touchable
      role="radio"
      aria-label={goingDay ? `${dayName}, ${goingDay.goingCount} going` : dayName}
      aria-checked={isSelected}
      onPress={() => onChange(date)}
      style={[styles.tile, isSelected && styles.selectedTile, { width }]}
    >
      <Text variant="caption" color={color}>
        {date === today ? 'Today' : formatDate(date, 'EEE')}
      </Text>
      <Text variant="section" color={color}>
        {formatDate(date, 'd')}
      </Text>
      <Text variant="caption" color={isSelected ? color : 'textSecondary'}>
        {formatDate(date, 'MMM')}
      </Text>
      {goingDay && <View style={[styles.dot, isSelected && styles.selectedDot]} />}
    </Touchable>
  );
}

/** One scrolling line of the days from `firstDate` to `lastDate`. A dot marks a day on which someone is going. */
export function DayPicker(props: DayPickerProps) {
  const styles = useStyles();
  const tileWidth = scaleWithText(BASE_TILE_WIDTH);
  const itemLength = tileWidth + TILE_GAP;
  const dates = listDates(props.firstDate, props.lastDate);
  const [initialIndex] = useState(Math.max(dates.indexOf(props.value) - LEADING_TILE_COUNT, 0));

  return (
    <Column role="radiogroup" aria-label="Day" style={styles.list}>
      <FlatList
        horizontal
        data={dates}
        keyExtractor={(date) => date}
        renderItem={({ item }) => <DayTile {...props} date={item} width={tileWidth} />}
        getItemLayout={(_dates, index) => ({ index, length: itemLength, offset: itemLength * index })}
        initialScrollIndex={initialIndex}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { marginHorizontal: -SCREEN_GUTTER },
  content: { paddingLeft: SCREEN_GUTTER, paddingRight: SCREEN_GUTTER - TILE_GAP },
  tile: {
    alignItems: 'center',
    marginRight: TILE_GAP,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selectedTile: { borderColor: colors.brand, backgroundColor: colors.brand },
  dot: { position: 'absolute', top: 6, right: 6, padding: 3, borderRadius: radii.pill, backgroundColor: colors.brand },
  selectedDot: { backgroundColor: colors.textOnFill },
}));
