import type { ReactElement } from 'react';

import { CardGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';

import { LocationIcon } from './LocationIcon';

interface AddressOptionProps {
  title: string;
  address: string;
  onPress: () => void;
}

/** The last row of a search, which takes the search text as an address. */
export function AddressOption({ title, address, onPress }: AddressOptionProps): ReactElement {
  return (
    <CardGroup>
      <Row
        title={title}
        subtitle={address}
        leading={<LocationIcon hasCoordinates={false} />}
        onPress={onPress}
      />
    </CardGroup>
  );
}
