import { IoAdd, IoEyeOff, IoPricetag } from 'react-icons/io5';
import { listPartnerOffers, type AssignedPlace } from '../../api/generated';
import { usePagedQuery } from '../../api/usePagedQuery.ts';
import { DialogButton } from '../../components/DialogButton.tsx';
import { CategoryTile } from '../../components/IconTile.tsx';
import { Notice } from '../../components/Notice.tsx';
import { Page } from '../../components/Page.tsx';
import { PagedList } from '../../components/PagedList.tsx';
import { Section } from '../../components/Section.tsx';
import { formatPlaceDetails } from '../places/placeLabels.ts';
import { OfferDialog } from './OfferDialog.tsx';
import { OfferRow } from './OfferRow.tsx';
import { WeeklyTotals } from './WeeklyTotals.tsx';

const EMPTY_STATE = {
  icon: IoPricetag,
  title: 'No offers yet',
  message: 'Give people a reason to meet at your place. Members nearby see an offer from its first day.',
};

export function VenuePage({ place }: { place: AssignedPlace }) {
  const { id } = place;
  const offers = usePagedQuery(['listPartnerOffers', id], (cursor) =>
    listPartnerOffers({ path: { id }, query: { cursor } }),
  );
  return (
    <Page
      leading={<CategoryTile category={place.category} size={64} />}
      title={place.name}
      subtitle={formatPlaceDetails(place)}
      actions={
        <DialogButton label="New offer" leftSection={<IoAdd aria-hidden size={20} />}>
          <OfferDialog place={place} />
        </DialogButton>
      }
    >
      {place.status === 'hidden' && (
        <Notice
          icon={IoEyeOff}
          tone="accent"
          title="This place is hidden"
          subtitle="Members can't see it or its offers until a moderator shows it again."
        />
      )}
      <WeeklyTotals placeId={id} />
      <Section title="Offers">
        <PagedList
          query={offers}
          emptyState={EMPTY_STATE}
          renderItem={(offer) => <OfferRow place={place} offer={offer} />}
        />
      </Section>
    </Page>
  );
}
