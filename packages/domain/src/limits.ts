export const LIMITS = {
  name: 120,
  accountNo: 40,
  address: 300,
  phone: 40,
  email: 254,
  passwordMin: 8,
  passwordMax: 200,
  title: 200,
  purpose: 500,
  longText: 5000,
  notes: 20_000,
  /** Merging two devices' notes never cuts, so stored notes may outgrow what can be typed. */
  mergedNotes: 60_000,
  visitMinutesMin: 15,
  visitMinutesMax: 240,
  photosPerIssue: 5,
  photoBytes: 1_000_000,
  photoPixels: 1600,
  importRows: 10_000,
  pageSize: 500,
  batchCalls: 200,
  /** Of any JSON body, a batch included. */
  bodyBytes: 1_048_576,
  inviteDays: 7,
  /** How far back a phone's window of visits, done tasks and finished issues reaches. */
  windowDays: 14,
  recentNotes: 3,
} as const;
