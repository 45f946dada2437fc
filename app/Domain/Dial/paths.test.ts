import * as fc from 'fast-check';

import { PROPERTY_OPTIONS, slotArbitrary } from '@Test/arbitraries';
import { measureSectorPath } from '@Test/measureSectorPath';

import { getClippedEnd } from '../timeSlots';
import { getRing } from './layout';
import { createSectorPath } from './paths';

const sectorArbitrary = fc
  .tuple(slotArbitrary, fc.integer({ min: 2, max: 4 }), fc.nat(3))
  .map(([slot, ringCount, layerIndex]) => ({
    startMin: slot.startMin,
    endMin: getClippedEnd(slot),
    ...getRing(layerIndex % ringCount, ringCount),
  }));

describe('createSectorPath', () => {
  it('contains only finite decimal numbers, also partway through a fill', () => {
    fc.assert(
      fc.property(
        sectorArbitrary,
        fc.double({ min: 0, max: 1, noNaN: true }),
        fc.boolean(),
        fc.boolean(),
        (sector, fill, isStartSquare, isEndSquare) => {
          for (const endMin of [
            sector.endMin,
            sector.startMin + (sector.endMin - sector.startMin) * fill,
          ]) {
            expect(createSectorPath({ ...sector, endMin }, isStartSquare, isEndSquare)).toMatch(
              /^[MLAZ\d .-]+$/,
            );
          }
        },
      ),
      { ...PROPERTY_OPTIONS, numRuns: 2000 },
    );
  });

  it('keeps every vertex inside the start and end', () => {
    fc.assert(
      fc.property(sectorArbitrary, (sector) => {
        const { startMin, endMin } = measureSectorPath(createSectorPath(sector));
        expect(startMin).toBeGreaterThanOrEqual(sector.startMin);
        expect(endMin).toBeLessThanOrEqual(sector.endMin);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('draws most of a 5-minute sector on the innermost ring', () => {
    const { startMin, endMin } = measureSectorPath(
      createSectorPath({ startMin: 540, endMin: 545, ...getRing(3, 4) }),
    );

    expect(endMin - startMin).toBeGreaterThan(4);
  });

  it('draws 24 hours as two closed circles', () => {
    expect(createSectorPath({ startMin: 0, endMin: 1440, ...getRing(0, 2) })).toMatch(
      /^(M[^LZ]+Z){2}$/,
    );
  });

  it('draws a line instead of a zero-length arc where the inner corners meet', () => {
    const path = createSectorPath({ startMin: 705, endMin: 725, ...getRing(0, 2) });

    expect(path.replace(/[^A-Z]/g, '')).toBe('MAAALALAZ');
  });

  it('omits the two corner arcs of a square edge', () => {
    const path = createSectorPath({ startMin: 1380, endMin: 1440, ...getRing(0, 2) }, false, true);

    expect(path.replace(/[^A-Z]/g, '')).toBe('MAALLLAAZ');
  });
});
