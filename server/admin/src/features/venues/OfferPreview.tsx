import { Divider, Group, Paper, Stack, Text } from '@mantine/core';
import { differenceInCalendarDays, isValid, parseISO } from 'date-fns';
import { IoPricetag } from 'react-icons/io5';
import type { AssignedPlace, OfferFields } from '../../api/generated';
import { CategoryTile } from '../../components/IconTile.tsx';
import { Notice } from '../../components/Notice.tsx';
import { Section } from '../../components/Section.tsx';
import { Tag } from '../../components/Tag.tsx';
import { getColor, type Tone } from '../../design/colors.ts';
import { formatDate } from '../../lib/dates.ts';
import { joinDetails } from '../../lib/text.ts';

const FINAL_DAY_LABELS = ['Ends today', 'Ends tomorrow'];

interface OfferPreviewProps {
  place: AssignedPlace;
  offer: OfferFields;
  today: string;
}

function getEndTag(validTo: string, today: string): { label: string; tone?: Tone } {
  if (!isValid(parseISO(validTo))) return { label: 'Until …' };
  const label = FINAL_DAY_LABELS[differenceInCalendarDays(parseISO(validTo), parseISO(today))];
  return label ? { label, tone: 'accent' } : { label: `Until ${formatDate(validTo, 'd MMM')}` };
}

/** Mirrors the app's offer card and the notice on its place screen. */
export function OfferPreview({ place, offer, today }: OfferPreviewProps) {
  const title = offer.title.trim() || 'Your offer';
  const endTag = getEndTag(offer.validTo, today);
  return (
    <Paper withBorder p="md" bg={getColor('background')}>
      <Section title="What members see">
        <Stack gap="xs">
          <Text size="sm" c="dimmed">
            In offers near them
          </Text>
          <Paper withBorder p="sm" mb="xs">
            <Group gap="sm" wrap="nowrap">
              <CategoryTile category={place.category} size={56} />
              <div>
                <Text fw={700}>{title}</Text>
                <Text size="sm" c="dimmed">
                  {offer.details}
                </Text>
              </div>
            </Group>
            <Divider variant="dashed" my="sm" color={getColor('border-strong')} />
            <Group justify="space-between" wrap="nowrap">
              <Text size="sm" fw={700}>
                {place.name}
              </Text>
              <Tag {...endTag} />
            </Group>
          </Paper>
          <Text size="sm" c="dimmed">
            On your place's page
          </Text>
          <Notice
            icon={IoPricetag}
            tone="accent"
            title={title}
            subtitle={joinDetails(offer.details.trim(), endTag.label)}
          />
        </Stack>
      </Section>
    </Paper>
  );
}
