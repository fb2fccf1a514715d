import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { formatBirthDate } from '@/domain/birthdays/birthdayText';
import type { ContactBirthday } from '@/types/mediaServices.types';

export interface BirthdayOffer {
  birthday: ContactBirthday;
  isAccepted: boolean;
}

interface BirthdayOfferRowProps {
  offer: BirthdayOffer;
  onChange: (offer: BirthdayOffer) => void;
}

export function BirthdayOfferRow({ offer, onChange }: BirthdayOfferRowProps): ReactElement {
  return (
    <SwitchRow
      icon="cake"
      title="Add to Birthdays"
      subtitle={formatBirthDate(offer.birthday)}
      value={offer.isAccepted}
      onChange={(isAccepted) => onChange({ ...offer, isAccepted })}
    />
  );
}
