import { listingSchema } from '@baulkline/domain';
import { useState } from 'react';

import { useForm } from '../../hooks/useForm.js';
import { createId } from '../../services/createId.js';
import { useProfile } from '../../sync/useRecords.js';

import { assertNotFinished } from './assertNotFinished.js';
import { useListingWrites } from './useListings.js';

const BLANK_VALUES = {
  name: '',
  city: '',
  venue: '',
  startDate: null,
  endDate: null,
  format: '',
  level: 'open',
  entryFeeText: '',
  infoUrl: '',
};

function getInitialValues({ listing, template, country }) {
  if (listing) {
    return { ...listing, endDate: listing.endDate === listing.startDate ? null : listing.endDate };
  }
  return template ? { ...template, startDate: null, endDate: null } : { ...BLANK_VALUES, country };
}

/**
 * Edits `listing`, or starts a new one, from `template` when given. Returns `{ form, saveListing }`.
 * `saveListing(fields, status)` takes the output of `form.validate()`.
 */
export function useListingForm({ listing, template }) {
  const { country } = useProfile();
  const { createListings, updateListings } = useListingWrites();
  const [id] = useState(() => listing?.id ?? createId());
  const form = useForm({
    schema: listingSchema,
    initialValues: getInitialValues({ listing, template, country }),
    namespace: 'listings',
  });

  function saveListing(fields, status) {
    // An unchanged status is not written, so that an edit never undoes another phone's withdrawal.
    if (status === listing?.status) {
      return updateListings([id], fields);
    }
    if (status === 'published') {
      assertNotFinished(fields);
    }
    return listing
      ? updateListings([id], { ...fields, status })
      : createListings([{ id, ...fields, status }]);
  }

  return { form, saveListing };
}
