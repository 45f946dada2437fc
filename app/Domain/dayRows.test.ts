import { createEntries } from '@Test/factories';

import { listDayRows } from './dayRows';

describe('listDayRows', () => {
  it('measures free time from the latest earlier end', () => {
    const rows = listDayRows(
      createEntries({ startMin: 540, durationMin: 240 }, { startMin: 600 }, { startMin: 840 }),
    );

    expect(rows.map(({ precedingGap }) => precedingGap)).toEqual([
      undefined,
      undefined,
      { startMin: 780, durationMin: 60 },
    ]);
  });

  it('ignores a gap of under 15 minutes', () => {
    expect(
      listDayRows(createEntries({ startMin: 540 }, { startMin: 610 }))[1].precedingGap,
    ).toBeUndefined();
  });
});
