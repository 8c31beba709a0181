// Judges one phone's rings against what it knew, without asking the alarm plan.
import { HOUR, settlingAction } from '@pet-care/core';

const isSettledIn = (records, doseId) => !!settlingAction(records.doseEvents[doseId]?.actions ?? []);

function appointmentAlertsAt(records, instant) {
  return Object.values(records.appointments)
    .filter(({ startsAt }) => [24, 2].includes((Date.parse(startsAt) - instant) / HOUR))
    .map(({ id }) => id);
}

export function createJudge(phone) {
  const faults = [];
  const counts = {
    firstAlerts: 0,
    appointmentAlerts: 0,
    lostAfterNotice: 0,
    forGivenDoses: 0,
    whileConnected: 0,
    afterFreeze: 0,
  };
  const heard = new Set();
  let noticeAt = 0;

  const fault = (what, subject) => faults.push(`${new Date().toISOString()} ${phone.person.name}: ${what} ${subject}`);
  /** Ahead of `knownRecords` only when the app was frozen after it learned something. */
  const latestRecords = () => phone.engine.store.getState().records;

  function hear({ data: { kind, at, doseIds, appointmentId } = {} }, isGiven) {
    if (kind === 'cover') noticeAt = Date.now();
    const doses = doseIds ? doseIds.split(' ') : [];
    for (const subject of appointmentId ? [appointmentId] : doses) {
      if (heard.has(`${subject} ${at}`)) fault('rang twice for', subject);
      heard.add(`${subject} ${at}`);
    }
    if (doses.some((id) => isSettledIn(phone.knownRecords, id))) fault('rang for a dose known to be settled,', doseIds);
    else if (doses.some((id) => isSettledIn(latestRecords(), id))) counts.afterFreeze++;
    else if (doses.some(isGiven)) {
      counts.forGivenDoses++;
      if (phone.notifications.hasService() && phone.isOnline()) counts.whileConnected++;
    }
    if (appointmentId && !appointmentAlertsAt(phone.knownRecords, Number(at)).includes(appointmentId)) {
      fault('rang for an appointment known to have changed,', appointmentId);
    }
  }

  /** Call it once this instant's alarms have fired, and before the app has woken for them. */
  function expectAlerts(dueDoseIds) {
    const now = Date.now();
    const both = [phone.knownRecords, latestRecords()];
    const expected = {
      firstAlerts: dueDoseIds.filter((id) => !both.some((records) => isSettledIn(records, id))),
      appointmentAlerts: appointmentAlertsAt(both[0], now).filter((id) =>
        appointmentAlertsAt(both[1], now).includes(id),
      ),
    };
    for (const [kind, subjects] of Object.entries(expected)) {
      for (const subject of subjects) {
        if (heard.has(`${subject} ${now}`)) counts[kind]++;
        else if (noticeAt > phone.wokeAt) counts.lostAfterNotice++;
        else fault('missed the alert for', subject);
      }
    }
  }

  return { faults, counts, hear, expectAlerts };
}
