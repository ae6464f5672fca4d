import type { OwnPlan, PlaceDetail } from '@/api/generated';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/layout';
import { Subtitle } from '@/components/Subtitle';
import { Text } from '@/components/Text';
import { CATEGORY_STYLES } from '@/design/categories';
import { PlaceEvents } from '@/features/events/PlaceEvents';
import { PlaceOffers } from '@/features/offers/PlaceOffers';
import { OwnPlanCard } from '@/features/plans/OwnPlanCard';
import { formatDayPhrase } from '@/features/plans/planLabels';
import { formatDistance, joinDetails } from '@/lib/text';
import { DirectionsButton } from '../DirectionsButton';

const MAX_LARGE_TITLE_LENGTH = 30;

/** Everything above the Going list: the name, offers, the member's own plans and events. */
export function PlaceOverview({ place, onEditPlan }: { place: PlaceDetail; onEditPlan: (plan: OwnPlan) => void }) {
  const { id, name, category, address, cityName, distanceKm, ownPlans, timeZone } = place;
  return (
    <>
      <Row gap="sm">
        <Column isFlexible>
          <Text role="heading" variant={name.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}>
            {name}
          </Text>
          <Subtitle>
            {joinDetails(CATEGORY_STYLES[category].label, address || cityName, formatDistance(distanceKm))}
          </Subtitle>
        </Column>
        <DirectionsButton place={place} />
      </Row>
      <PlaceOffers placeId={id} />
      {ownPlans.map((plan) => (
        <OwnPlanCard
          key={plan.id}
          plan={plan}
          leading={<IconTile icon="checkmark-circle" tone="success" />}
          title={`You're going ${formatDayPhrase(plan.date, timeZone)}`}
          onPress={() => onEditPlan(plan)}
          onEdit={onEditPlan}
        />
      ))}
      <PlaceEvents placeId={id} />
    </>
  );
}
