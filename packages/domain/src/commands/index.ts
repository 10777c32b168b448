import { addCampaign, deleteCampaign, editCampaign, logCampaignSend } from './campaigns';
import { addContact, deleteContact, editContact } from './contacts';
import { createCustomer, removeCustomer, editCustomer } from './customers';
import { commentOnIssue, editIssue, logIssue } from './issues';
import { editMember, markAlertAnnounced } from './members';
import { cancelVisit, deleteVisit, editVisit, scheduleVisit } from './planning';
import { addTask, deleteTask, editTask } from './tasks';
import { attachLocation, checkIn, checkOut, writeNotes } from './visiting';

/** Commands that share a route run in this order. */
export const commands = {
  editMember,
  markAlertAnnounced,
  createCustomer,
  editCustomer,
  removeCustomer,
  addContact,
  editContact,
  deleteContact,
  scheduleVisit,
  editVisit,
  checkIn,
  attachLocation,
  writeNotes,
  checkOut,
  cancelVisit,
  deleteVisit,
  logIssue,
  editIssue,
  commentOnIssue,
  addTask,
  editTask,
  deleteTask,
  addCampaign,
  editCampaign,
  deleteCampaign,
  logCampaignSend,
};
