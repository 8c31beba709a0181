export const DISCLAIMER =
  'Pet Care Reminder keeps records and reminds you. It is not a substitute for veterinary advice, ' +
  'and it never says whether to give a medicine. If in doubt, ask your vet.';
