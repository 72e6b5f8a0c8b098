import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Exchange } from '@/contract/calls/store';
import { PagedList } from '@/frontend/components/calls/PagedList';
import { Button } from '@/frontend/components/common/Button';
import { NothingHere } from '@/frontend/components/common/Placeholder';
import { useRequests } from '../hooks/useRequests';
import { DecisionSheet, type Decision } from './DecisionSheet';
import { RequestCard } from './RequestCard';

export function SchoolRequests({ only }: { only?: 'pending' }): ReactElement {
  const { t } = useTranslation();
  const requests = useRequests(only);
  const [decision, setDecision] = useState<Decision>();

  const decisionButtons = (request: Exchange): ReactElement[] =>
    (['rejected', 'approved'] as const).map((status) => {
      const label = t(`store.decide.${status}.action`);
      return (
        <Button
          key={status}
          compact
          kind={status === 'approved' ? 'primary' : 'outline'}
          label={label}
          aria-label={`${label}: ${request.student?.nickname}, ${request.rewardName}`}
          onPress={() => setDecision({ request, status })}
          style={styles.button}
        />
      );
    });

  return (
    <>
      <PagedList
        read={requests}
        keyOf={({ id }) => id}
        renderItem={(request) => (
          <RequestCard request={request}>
            {request.status === 'pending' && decisionButtons(request)}
          </RequestCard>
        )}
        empty={
          <NothingHere
            icon={ReceiptText}
            title={t(only ? 'store.empty.pending' : 'store.empty.requests')}
            detail={t('store.empty.schoolDetail')}
          />
        }
      />
      {decision && <DecisionSheet {...decision} onClose={() => setDecision(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexBasis: 100 },
});
