import { IoPricetag } from 'react-icons/io5';
import { endOffer, type AssignedPlace, type OfferStatus, type PartnerOffer } from '../../api/generated';
import { ActionDialog } from '../../components/ActionDialog.tsx';
import { DialogButton } from '../../components/DialogButton.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { ListRow } from '../../components/List.tsx';
import { Tag, type TagProps } from '../../components/Tag.tsx';
import { formatDate } from '../../lib/dates.ts';
import { joinDetails } from '../../lib/text.ts';
import { OfferDialog } from './OfferDialog.tsx';

const STATUS_TAGS: Record<OfferStatus, TagProps> = {
  active: { label: 'Live', tone: 'success' },
  scheduled: { label: 'Scheduled', tone: 'accent' },
  ended: { label: 'Ended' },
};

interface OfferRowProps {
  place: AssignedPlace;
  offer: PartnerOffer;
}

function OfferActions({ place, offer }: OfferRowProps) {
  return (
    <>
      <DialogButton label="Edit" aria-label={`Edit ${offer.title}`} variant="default" size="sm">
        <OfferDialog place={place} offer={offer} />
      </DialogButton>
      <DialogButton label="End" aria-label={`End ${offer.title}`} variant="light" size="sm">
        <ActionDialog
          title="End this offer?"
          description={`Members stop seeing “${offer.title}” right away. An ended offer can't be restarted.`}
          submitLabel="End offer"
          successMessage="The offer has ended"
          onSubmit={() => endOffer({ path: { id: offer.id } })}
        />
      </DialogButton>
    </>
  );
}

export function OfferRow({ place, offer }: OfferRowProps) {
  const isEnded = offer.status === 'ended';
  return (
    <ListRow
      leading={<IconTile icon={IoPricetag} tone={isEnded ? 'neutral' : 'accent'} />}
      title={offer.title}
      tags={<Tag {...STATUS_TAGS[offer.status]} />}
      subtitle={joinDetails(`${formatDate(offer.validFrom)} to ${formatDate(offer.validTo)}`, offer.details)}
      trailing={!isEnded && <OfferActions place={place} offer={offer} />}
    />
  );
}
