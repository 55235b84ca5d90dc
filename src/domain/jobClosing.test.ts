import { calculateRecheckWindow, finalizeDraft, listDoneAtOptions } from './jobClosing';
import { createEmptyReadings } from './jobReadings';

describe.each(['America/Los_Angeles', 'Pacific/Auckland'])('in %s', (timeZone) => {
  beforeEach(() => globalThis.setProcessTimeZone(timeZone));

  function listOptionDays(startedAt, now, earliestDate = null) {
    const job = { startedAt: new Date(startedAt).toISOString(), earliestDate };
    return listDoneAtOptions(job, new Date(now)).map((instant) => instant.getDate());
  }

  test('a job started today is done today', () => {
    expect(listOptionDays('2027-03-14T00:10', '2027-03-14T23:50')).toEqual([14]);
  });

  test('a job started on an earlier day offers that day first', () => {
    expect(listOptionDays('2027-03-13T23:50', '2027-03-14T00:10')).toEqual([13, 14]);
  });

  test('a recheck offers no day before its window', () => {
    expect(listOptionDays('2027-03-13T10:00', '2027-03-14T10:00', '2027-03-14')).toEqual([14]);
    expect(listOptionDays('2027-03-13T10:00', '2027-03-13T11:00', '2027-03-14')).toEqual([]);
  });

  test('a recheck window spans a daylight-saving change', () => {
    expect(calculateRecheckWindow('2027-03-13')).toEqual({
      earliestDate: '2027-03-14',
      latestDate: '2027-04-13',
    });
  });
});

test('finalizing drops the text that the final answers hide', () => {
  const draft = {
    checklistTemplateId: null,
    checklist: [{ text: 'Fans', status: 'notApplicable', faultNote: 'Noisy' }],
    readings: createEmptyReadings(1.013),
    leakCheck: { result: 'noLeak', method: 'dye', location: 'Valve', repair: 'Brazed' },
    notes: '',
  };
  expect(finalizeDraft(draft, 'R-404A')).toMatchObject({
    checklist: [{ faultNote: '' }],
    leakCheck: { method: 'dye', location: '', repair: '' },
  });
});
