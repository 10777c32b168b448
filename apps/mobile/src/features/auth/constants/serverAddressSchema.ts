import { field } from '@crm/domain';
import * as yup from 'yup';

/** One spelling for each server, because a member's queue is stored under its address. */
function tidyAddress(typed: string): string {
  const address = typed.toLowerCase().replace(/(\/api)?\/*$/, '');
  return address === '' || address.includes('://') ? address : `https://${address}`;
}

export const serverAddressSchema = yup.object({
  address: field
    .requiredText('Server address', 200)
    .transform(tidyAddress)
    .matches(/^https?:\/\/[^\s/?#@]+$/, {
      message: 'Enter an address such as https://crm.example.com',
      excludeEmptyString: true,
    }),
});
