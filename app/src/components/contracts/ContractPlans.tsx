import {
  planCount,
  dueText,
  machineFacts,
  plansOfContract,
  scoreText,
  t,
  termOfContract,
  unitName,
  periodText,
  type ComplianceQuery,
  type Contract,
} from '@fmm/core';
import { useMemo } from 'react';
import { useViewpoint } from '../../hooks/agenda/useOutlooks';
import { useCompliance } from '../../hooks/history/useFigures';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { useContractorActions } from '../../hooks/visits/useContractorActions';
import { dotted } from '../../utils/lists';
import { PastNotice } from '../history/PastNotice';
import { ButtonRow } from '../ui/Button';
import { Section } from '../ui/Card';
import { InfoRow } from '../ui/InfoRow';
import { RecordRow } from '../ui/RecordRow';
import { ShortList } from '../ui/ShortList';

function ServicesOnTime({ term }: { term: ComplianceQuery }) {
  const nav = useNav();
  const { result, fetching } = useCompliance(term);
  if (!result) return <PastNotice gap="figures" past={{ ...fetching, gaps: ['figures'], leftOut: 0 }} />;
  return (
    <InfoRow
      icon="ribbon-outline"
      label={dotted(t('Services on time'), periodText(term))}
      value={scoreText(result.total)}
      onPress={() => nav.navigate('Compliance', term)}
    />
  );
}

/** The plans that the company serves. A contract without any shows nothing of this. */
export function ContractPlans({ contract }: { contract: Contract }) {
  const nav = useNav();
  const db = useRecords();
  const viewpoint = useViewpoint();
  const contractorActions = useContractorActions();
  const term = useMemo(() => termOfContract(contract, viewpoint), [contract, viewpoint]);
  const standings = plansOfContract(db, contract.id, viewpoint.today);
  if (standings.length === 0) return null;
  const planIds = standings.flatMap(({ plan }) => (plan.active ? plan.id : []));
  return (
    <Section title={planCount(standings.length)} icon="repeat" tone="green">
      {term && <ServicesOnTime term={term} />}
      <ShortList items={standings} first={5}>
        {({ plan, machine, due }) => (
          <RecordRow
            key={plan.id}
            icon="calendar"
            tone={due.state === 'overdue' ? 'red' : 'green'}
            title={plan.title}
            subtitle={machineFacts(db, plan).label}
            facts={[unitName(db, machine.unitId), dueText(plan, due, viewpoint.today)]}
            onPress={() => nav.navigate('Plan', { id: plan.id })}
          />
        )}
      </ShortList>
      {planIds.length > 0 && <ButtonRow actions={contractorActions({ planIds }, () => undefined)} />}
    </Section>
  );
}
