import * as yup from 'yup';
import { command, noInput } from '../command';
import {
  EMAIL_MESSAGE,
  EMAIL_PATTERN,
  filledText,
  id,
  requiredText,
  text,
  textOrNull,
} from '../fields';
import { LIMITS } from '../limits';
import { readWhere } from '../reads';
import type { Contact } from '../records';
import { invalid } from '../refusal';

const details = {
  role: text('Role', LIMITS.name),
  phone: textOrNull('Phone', LIMITS.phone),
  email: textOrNull('Email', LIMITS.email).matches(EMAIL_PATTERN, EMAIL_MESSAGE),
};

function requireReachable({ phone, email }: Contact): void {
  if (phone === null && email === null) {
    throw invalid('phone', 'A contact needs a phone or an e-mail');
  }
}

export const addContact = command({
  label: 'Add contact',
  method: 'POST',
  collection: 'contacts',
  schema: yup.object({
    id: id('Id'),
    customerId: id('Customer').required('Choose a customer'),
    name: requiredText('Name', LIMITS.name),
    ...details,
  }),
  *run(workspace, id, { customerId, name, role = '', phone = null, email = null }) {
    yield* workspace.open('customers', customerId);
    requireReachable(workspace.create('contacts', id, { customerId, name, role, phone, email }));
  },
});

export const editContact = command({
  label: 'Change contact',
  method: 'PATCH',
  collection: 'contacts',
  schema: yup.object({ name: filledText('Name', LIMITS.name), ...details }),
  *run(workspace, id, input) {
    requireReachable(workspace.update('contacts', yield* workspace.open('contacts', id), input));
  },
});

export const deleteContact = command({
  label: 'Delete contact',
  method: 'DELETE',
  collection: 'contacts',
  schema: noInput,
  *run(workspace, contactId) {
    const contact = yield* workspace.open('contacts', contactId);
    for (const send of yield* readWhere('campaignSends', { contactId })) {
      workspace.update('campaignSends', send, { contactId: null });
    }
    workspace.remove('contacts', contact);
  },
});
