import * as yup from 'yup';
import { command, noInput } from '../command';
import { choice, day, filledText, id, instant, requiredText } from '../fields';
import { LIMITS } from '../limits';
import { readWhere } from '../reads';
import { CAMPAIGN_TARGETS, type Campaign } from '../records';
import { invalid } from '../refusal';

const details = { imageId: id('Image').nullable(), target: choice('Target', CAMPAIGN_TARGETS) };

function requireDatesInOrder({ startDate, endDate }: Campaign): void {
  if (endDate < startDate) {
    throw invalid('endDate', 'The end date must be on or after the start date');
  }
}

export const addCampaign = command({
  label: 'Add campaign',
  method: 'POST',
  collection: 'campaigns',
  schema: yup.object({
    id: id('Id'),
    title: requiredText('Title', LIMITS.title),
    body: requiredText('Text', LIMITS.longText),
    startDate: day('Start date').required('Choose a start date'),
    endDate: day('End date').required('Choose an end date'),
    ...details,
  }),
  *run(workspace, id, { title, body, startDate, endDate, imageId = null, target = 'all' }) {
    workspace.requireManager('create a campaign');
    const fields = { title, body, startDate, endDate, imageId, target };
    requireDatesInOrder(
      workspace.create('campaigns', id, { ...fields, createdBy: workspace.actor.id }),
    );
  },
});

export const editCampaign = command({
  label: 'Change campaign',
  method: 'PATCH',
  collection: 'campaigns',
  schema: yup.object({
    title: filledText('Title', LIMITS.title),
    body: filledText('Text', LIMITS.longText),
    startDate: day('Start date'),
    endDate: day('End date'),
    ...details,
  }),
  *run(workspace, id, input) {
    const campaign = yield* workspace.open('campaigns', id);
    workspace.requireManager('change a campaign');
    requireDatesInOrder(workspace.update('campaigns', campaign, input));
  },
});

export const deleteCampaign = command({
  label: 'Delete campaign',
  method: 'DELETE',
  collection: 'campaigns',
  schema: noInput,
  *run(workspace, campaignId) {
    const campaign = yield* workspace.open('campaigns', campaignId);
    workspace.requireManager('delete a campaign');
    for (const send of yield* readWhere('campaignSends', { campaignId })) {
      workspace.remove('campaignSends', send);
    }
    workspace.remove('campaigns', campaign);
  },
});

/** Records a share that has happened, so the campaign's dates and target are not judged again. */
export const logCampaignSend = command({
  label: 'Share campaign',
  method: 'POST',
  collection: 'campaignSends',
  schema: yup.object({
    id: id('Id'),
    campaignId: id('Campaign').required('Choose a campaign'),
    contactId: id('Contact').required('Choose a contact'),
    sentAt: instant('Time'),
  }),
  *run(workspace, id, { campaignId, contactId, sentAt = workspace.context.now }) {
    yield* workspace.open('campaigns', campaignId);
    const { customerId } = yield* workspace.open('contacts', contactId);
    const repId = workspace.actor.id;
    workspace.create('campaignSends', id, { campaignId, customerId, contactId, repId, sentAt });
  },
});
