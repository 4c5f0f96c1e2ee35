import type { ReactElement } from 'react';
import { ChartCard } from '../../components/charts/ChartCard';
import { ProportionRow } from '../../components/charts/ProportionRow';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import { useShowBreakdown } from '../../hooks/overlays/useShowBreakdown';
import { UNASSIGNED_KEY } from '../../modules/ledger/types';
import type { GroupFigure } from '../../modules/reports/groupTotals';
import type { RecordStyle } from '../../theme/recordStyles';

interface GroupCardProps<Group> {
  title: string;
  rows: readonly GroupFigure<Group>[];
  totalMinor: number;
  describeGroup: (group: Group | undefined) => RecordStyle & { title: string };
}

/** Streams or categories, each with its share of `totalMinor` as a bar. */
export function GroupCard<Group extends { id: string }>({
  title,
  rows,
  totalMinor,
  describeGroup,
}: GroupCardProps<Group>): ReactElement | null {
  const { formatMoney } = useNumberFormatter();
  const showBreakdown = useShowBreakdown();
  if (rows.length === 0) return null;
  return (
    <ChartCard title={title}>
      {rows.map(({ group, total }) => {
        const description = describeGroup(group);
        const namedTerms = total.terms.map(term => ({ ...term, name: description.title }));
        return (
          <ProportionRow
            key={group?.id ?? UNASSIGNED_KEY}
            {...description}
            value={formatMoney(total.result)}
            fraction={total.result / totalMinor}
            onPress={() => showBreakdown({ ...total, terms: namedTerms })}
          />
        );
      })}
    </ChartCard>
  );
}
