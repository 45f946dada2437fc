import type { ReactNode } from 'react';

import { TextButton } from '@Components/Controls/TextButton';
import { SectionHeader } from '@Components/Layout/SectionHeader';
import type { ImportCandidate } from '@Domain/Import/importPreview';
import type { IsoDate } from '@Types/Records';
import { formatWeekdayAndDay } from '@Utils/dateFormat';

import type { ImportSelection } from '../Hooks/useImportSelection';
import { EventRow } from './EventRow';

interface EventSectionProps {
  date: IsoDate;
  candidates: readonly ImportCandidate[];
  selection: ImportSelection;
}

export function EventSection({
  date,
  candidates,
  selection: { checkedCandidates, setChecked },
}: EventSectionProps): ReactNode {
  const selectableCandidates = candidates.filter(({ status }) => status !== 'imported');
  const areAllChecked = selectableCandidates.every((candidate) =>
    checkedCandidates.includes(candidate),
  );

  return (
    <>
      <SectionHeader
        title={formatWeekdayAndDay(date)}
        action={
          selectableCandidates.length > 1 && (
            <TextButton
              variant="label"
              label={areAllChecked ? 'Select none' : 'Select all'}
              onPress={() => setChecked(selectableCandidates, !areAllChecked)}
            />
          )
        }
      />
      {candidates.map((candidate) => (
        <EventRow
          key={candidate.key}
          candidate={candidate}
          isChecked={checkedCandidates.includes(candidate)}
          onChange={(isChecked) => setChecked([candidate], isChecked)}
        />
      ))}
    </>
  );
}
