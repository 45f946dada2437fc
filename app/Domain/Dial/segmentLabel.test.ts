import { getRing } from './layout';
import { layOutSegmentLabel } from './segmentLabel';

function getArcTitle(title: string, startMin = 60, endMin = 300) {
  return layOutSegmentLabel({ startMin, endMin, ...getRing(0, 2) }, title).title;
}

describe('layOutSegmentLabel', () => {
  it('omits the title on a short segment', () => {
    expect(getArcTitle('Deep work', 60, 120)).toBeUndefined();
  });

  it('truncates a long title', () => {
    expect(getArcTitle('Quarterly planning workshop with the team')?.text).toMatch(
      /^Quarterly.*…$/,
    );
  });

  it('removes emoji', () => {
    expect(getArcTitle('🎉 Party')?.text).toBe('Party');
  });

  it('omits a title in a script that joins its letters', () => {
    expect(getArcTitle('مراجعة')).toBeUndefined();
  });

  it.each([
    ['clockwise in the upper half', 60, '1'],
    ['anticlockwise in the lower half', 600, '0'],
  ])('runs the baseline %s', (_direction, startMin, expectedSweepFlag) => {
    expect(
      getArcTitle('Work', startMin, startMin + 240)
        ?.path.split(' ')
        .at(-3),
    ).toBe(expectedSweepFlag);
  });
});
