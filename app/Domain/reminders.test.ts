import { createSeries, createTask, TOMORROW } from '@Test/factories';
import type { Plan } from '@Types/Records';

import { listReminders } from './reminders';
import { createSchedule } from './schedule';

function listPlanReminders(plan: Partial<Plan>, now = '2027-01-13T08:00') {
  return listReminders(createSchedule({ tasks: [], series: [], ...plan }), {
    now: new Date(now),
    leadMin: 10,
    use24h: true,
  });
}

describe('listReminders', () => {
  it('describes the task and fires leadMin before it', () => {
    expect(listPlanReminders({ tasks: [createTask()] })).toMatchObject([
      {
        title: 'Deep work',
        body: 'Starts in 10 min · 9:00 – 10:00',
        triggerTime: Date.parse('2027-01-13T08:50'),
      },
    ]);
  });

  it('omits a reminder whose time has passed', () => {
    expect(listPlanReminders({ tasks: [createTask()] }, '2027-01-13T08:55')).toEqual([]);
  });

  it('fires on the previous date for a task just after midnight', () => {
    expect(
      listPlanReminders({ tasks: [createTask({ date: TOMORROW, startMin: 5 })] }),
    ).toMatchObject([{ date: TOMORROW, triggerTime: Date.parse('2027-01-13T23:55') }]);
  });

  it.each([
    ['2027-03-13', '2027-03-14', ['2027-03-13T13:50Z', '2027-03-14T12:50Z']],
    ['2027-11-06', '2027-11-07', ['2027-11-06T12:50Z', '2027-11-07T13:50Z']],
  ])(
    'keeps the wall-clock time across the daylight-saving change after %s',
    (startDate, endDate, expectedTimes) => {
      const reminders = listPlanReminders({ series: [createSeries({ startDate, endDate })] });

      expect(reminders.map(({ triggerTime }) => triggerTime)).toEqual(
        expectedTimes.map(Date.parse),
      );
    },
  );

  it('finds a task that is decades ahead', () => {
    expect(listPlanReminders({ tasks: [createTask({ date: '2057-06-01' })] })).toHaveLength(1);
  });

  it('follows 60 reminders with a request to open the app when more exist', () => {
    expect(listPlanReminders({ series: [createSeries()] }).slice(59)).toMatchObject([
      { title: 'Stand-up' },
      { title: 'Open Dayring to keep your reminders coming' },
    ]);
  });

  it('adds no request after exactly 60 reminders', () => {
    expect(listPlanReminders({ series: [createSeries({ endDate: '2027-03-13' })] })).toHaveLength(
      60,
    );
  });

  it('terminates for a series that never occurs', () => {
    expect(listPlanReminders({ series: [createSeries({ rule: 'weekly', weekdays: [] })] })).toEqual(
      [],
    );
  });
});
