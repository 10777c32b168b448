import type { Campaign, Contact, Dealership, Member } from './records';

interface Parties {
  contact: Pick<Contact, 'name'>;
  sender: Pick<Member, 'displayName'>;
  dealership: Pick<Dealership, 'name'>;
}

/** What a share carries. It greets by the whole name, since a first word may be a title. */
export function campaignMessage(
  { title, body }: Pick<Campaign, 'title' | 'body'>,
  { contact, sender, dealership }: Parties,
): string {
  return `Hi ${contact.name},\n\n${title}\n${body}\n\n${sender.displayName}\n${dealership.name}`;
}
