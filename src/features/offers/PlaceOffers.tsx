import { Column } from '@/components/layout';
import { LoadFailureNotice } from '@/components/LoadFailureNotice';
import { Notice } from '@/components/Notice';
import { ShowMoreButton } from '@/components/ShowMoreButton';
import { joinDetails } from '@/lib/text';
import { formatOfferEnd } from './offerLabels';
import { usePlaceOffers } from './offerQueries';

/** Renders nothing for a place without an active offer. */
export function PlaceOffers({ placeId }: { placeId: string }) {
  const offers = usePlaceOffers(placeId);
  if (!offers.data) return <LoadFailureNotice query={offers} title="Couldn't load offers" />;
  if (offers.data.length === 0) return null;
  return (
    <Column gap="xs">
      {offers.data.map((offer) => (
        <Notice
          key={offer.id}
          icon="pricetag"
          tone="accent"
          title={offer.title}
          subtitle={joinDetails(offer.details, formatOfferEnd(offer))}
        />
      ))}
      <ShowMoreButton query={offers} label="More offers" />
    </Column>
  );
}
